import { type ChildProcess, execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'

const MAIN = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url))

/** Node's arguments. The fault tests start it many times, so they name the quicker bundle. */
export const CLI = process.env.TEST_BUNDLE ? [process.env.TEST_BUNDLE] : ['--import', 'tsx', MAIN]

export interface CliRun {
	process: ChildProcess
	ended: Promise<{ code: number | null; stdout: string; stderr: string }>
}

/** Starts the command line with only the given settings. */
export function startCli(args: string[], env: Record<string, string>): CliRun {
	let started!: ChildProcess
	const ended: CliRun['ended'] = new Promise((resolve) => {
		started = execFile(process.execPath, [...CLI, ...args], { env }, (_, stdout, stderr) =>
			resolve({ code: started.exitCode, stdout, stderr }),
		)
	})
	return { process: started, ended }
}
