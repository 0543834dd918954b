import { type ChildProcess, execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'

const MAIN = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url))

export interface CliRun {
	process: ChildProcess
	ended: Promise<{ code: number | null; stdout: string; stderr: string }>
}

/** Starts the command line from source, with only the given settings. */
export function startCli(args: string[], env: Record<string, string>): CliRun {
	let started!: ChildProcess
	const ended: CliRun['ended'] = new Promise((resolve) => {
		started = execFile(
			process.execPath,
			['--import', 'tsx', MAIN, ...args],
			{ env },
			(_, stdout, stderr) => resolve({ code: started.exitCode, stdout, stderr }),
		)
	})
	return { process: started, ended }
}
