import { createHash } from 'node:crypto'
import { linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

const checkout = createHash('sha256')
	.update(import.meta.dirname)
	.digest('hex')
	.slice(0, 16)

/**
 * Runs `work` while no other process of this checkout holds the same lock. It uses no library,
 * because it also guards their installation.
 * @param {string} name
 * @param {() => unknown} work
 * @returns {Promise<void>}
 */
export async function withLock(name, work) {
	const lock = join(tmpdir(), `rhythm-companion-${checkout}-${name}.lock`)
	while (!tryTake(lock)) await sleep(100)
	try {
		await work()
	} finally {
		rmSync(lock, { force: true })
	}
}

/** @type {(lock: string) => boolean} */
function tryTake(lock) {
	// A link appears whole or not at all, so a lock always names its holder.
	const claim = `${lock}.${process.pid}`
	writeFileSync(claim, String(process.pid), { flag: 'wx' })
	try {
		linkSync(claim, lock)
		return true
	} catch (error) {
		if (codeOf(error) !== 'EEXIST') throw error
		if (holderDied(lock)) rmSync(lock, { force: true })
		return false
	} finally {
		rmSync(claim)
	}
}

/** @type {(lock: string) => boolean} */
function holderDied(lock) {
	try {
		process.kill(Number(readFileSync(lock, 'utf8')), 0)
		return false
	} catch (error) {
		return codeOf(error) === 'ESRCH'
	}
}

/** @type {(error: unknown) => string | undefined} */
const codeOf = (error) => /** @type {NodeJS.ErrnoException} */ (error).code
