import { spawnSync, type SpawnSyncOptions } from 'node:child_process'

/** Runs a command line to its end, and tells whether it succeeded. */
export function succeeds(command: string, options: SpawnSyncOptions = {}): boolean {
	return spawnSync(command, { shell: true, stdio: 'inherit', ...options }).status === 0
}
