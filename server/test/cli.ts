import { type ChildProcess, execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'

/** The bundle, which starts far sooner than the source. `build-cli.ts` keeps it up to date. */
export const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url))

export interface CliRun {
	process: ChildProcess
	ended: Promise<{ code: number | null; stdout: string; stderr: string }>
}

/** Starts the command line with only the given settings. */
export function startCli(args: string[], env: Record<string, string>): CliRun {
	let started!: ChildProcess
	const ended: CliRun['ended'] = new Promise((resolve) => {
		started = execFile(process.execPath, [CLI, ...args], { env }, (_, stdout, stderr) =>
			resolve({ code: started.exitCode, stdout, stderr }),
		)
	})
	return { process: started, ended }
}
