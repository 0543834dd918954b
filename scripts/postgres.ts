import { execFile, execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import getPort from 'get-port'
import { globSync } from 'tinyglobby'
import which from 'which'

export interface ThrowawayPostgres {
	url: string
	/** Stops the server and keeps its data. `immediate` is as good as a crash. */
	halt(mode: 'fast' | 'immediate'): Promise<void>
	/** Starts it again, on the same port. */
	resume(): Promise<void>
	/** Stops the server and deletes its data. Also happens when this process exits. */
	stop(): void
}

/** Starts an empty PostgreSQL on a free loopback port, with default durability. */
export async function startPostgres(
	settings: Record<string, string | number> = {},
): Promise<ThrowawayPostgres> {
	const programs = findPrograms()
	const folder = mkdtempSync(join(tmpdir(), 'rhythm-postgres-'))
	const owner = unprivilegedOwner()
	if (owner) chownSync(folder, owner.uid, owner.gid)
	const run = (program: string, ...args: string[]): void => {
		execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner })
	}

	const password = randomBytes(16).toString('hex')
	writeFileSync(join(folder, 'password'), password)
	const account = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256']
	run('initdb', ...account, '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync')

	const port = await getPort({ host: '127.0.0.1' })
	const options = Object.entries({
		port,
		listen_addresses: '127.0.0.1',
		unix_socket_directories: folder,
		max_connections: 200,
		...settings,
	}).map(([name, value]) => `-c ${name}=${value}`)
	let running = false
	async function control(action: 'start' | 'stop', ...args: string[]): Promise<void> {
		const command = ['-D', 'data', action, ...args]
		await promisify(execFile)(join(programs, 'pg_ctl'), command, { cwd: folder, ...owner })
		running = action === 'start'
	}
	const resume = (): Promise<void> => control('start', '--log=log', '-o', options.join(' '))
	await resume()

	function stop(): void {
		process.off('exit', stop).off('SIGINT', quit).off('SIGTERM', quit)
		if (running) run('pg_ctl', 'stop', '--mode=immediate')
		rmSync(folder, { recursive: true })
	}
	process.on('exit', stop).on('SIGINT', quit).on('SIGTERM', quit)
	return {
		url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
		halt: (mode) => control('stop', `--mode=${mode}`),
		resume,
		stop,
	}
}

// Node's own reply to a signal would skip the exit handlers.
function quit(): void {
	process.exit(1)
}

function findPrograms(): string {
	// Debian keeps the server's programs off PATH.
	const initdb =
		which.sync('initdb', { nothrow: true }) ??
		globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).sort().at(-1)
	if (!initdb) throw new Error('PostgreSQL is not installed: initdb is not on PATH.')
	return dirname(initdb)
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): { uid: number; gid: number } | undefined {
	if (process.getuid?.() !== 0) return undefined
	const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']))
	return { uid: idOf('-u'), gid: idOf('-g') }
}
