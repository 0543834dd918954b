import { type ChildProcess, fork } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { extname } from 'node:path'
import { pathToFileURL } from 'node:url'

/** `programs/` is beside this file as TypeScript in the source, and as JavaScript beside the bundle. */
const EXTENSION = extname(import.meta.url)

export interface Program {
	child: ChildProcess
	ended: Promise<{ code: number | null; complaint: string }>
}

/** Runs work in a process of its own, whose memory all goes back to the system when it ends. */
export function forkProgram(
	name: 'create-database' | 'read-database' | 'read-song',
	...args: string[]
): Program {
	const loader =
		EXTENSION === '.ts'
			? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
			: []
	const child = fork(new URL(`programs/${name}${EXTENSION}`, import.meta.url), args, {
		// Optimising PostgreSQL's WebAssembly takes more memory and time than a short run gains.
		execArgv: [...loader, '--liftoff-only', '--max-semi-space-size=1'],
		stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
	})
	let said = ''
	child.stderr?.on('data', (chunk: Buffer) => (said += chunk.toString()))
	const ended = once(child, 'close').then(() => ({
		code: child.exitCode,
		complaint:
			said.trim().slice(-500) || `${name} ended with ${child.signalCode ?? child.exitCode}`,
	}))
	return { child, ended }
}
