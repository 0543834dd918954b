import { type ChildProcess, execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'

const BUNDLE = fileURLToPath(new URL('../../dist/cli.js', import.meta.url))

/**
 * Node's arguments. The bundle, which `build-cli.ts` keeps up to date, starts sooner than the
 * source, and a process that lives for seconds gains nothing from optimising PGlite's WebAssembly.
 */
export const CLI = ['--liftoff-only', BUNDLE]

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
