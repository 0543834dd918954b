import { hash, verify } from '@node-rs/argon2'
import { type AttemptLimit, forgiveAttempts, spendAttempt } from '#platform/attempts'
import { HOUR, MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'

// The tight limit is for one network address, so that a stranger cannot lock the owner out with it.
const GUESSES_FROM_ONE_ADDRESS: AttemptLimit = {
	name: 'password from address',
	max: 10,
	window: 15 * MINUTE,
	message: 'Too many wrong passwords. Try again in 15 minutes.',
}
const GUESSES_FROM_ANYWHERE: AttemptLimit = {
	name: 'password',
	max: 100,
	window: HOUR,
	message: 'Too many wrong passwords. Try again in an hour.',
}

/** Argon2id at the library's defaults. Keyboards compose accents differently, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
	return hash(password.normalize('NFKC'))
}

export interface PasswordGuess {
	email: string
	password: string
	address: string
}

/** Takes as long, and counts the same, whether or not there is a password to compare with. */
export async function isRightPassword(
	platform: Platform,
	{ email, password, address }: PasswordGuess,
	passwordHash: string | null | undefined,
): Promise<boolean> {
	await spendAttempt(platform, GUESSES_FROM_ONE_ADDRESS, `${address} ${email}`)
	await spendAttempt(platform, GUESSES_FROM_ANYWHERE, email)
	if (!passwordHash) return hashPassword(password).then(() => false)
	if (!(await verify(passwordHash, password.normalize('NFKC')))) return false
	await forgiveAttempts(platform.db, GUESSES_FROM_ONE_ADDRESS, `${address} ${email}`)
	await forgiveAttempts(platform.db, GUESSES_FROM_ANYWHERE, email)
	return true
}
