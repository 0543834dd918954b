import { execSync } from 'node:child_process'

/** Vitest's global setup. */
export function setup(): void {
	execSync('npm run -s build -- server', { stdio: 'inherit' })
}
