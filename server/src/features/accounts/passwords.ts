import { hash, verify } from '@node-rs/argon2'
import { type AttemptLimit, forgiveAttempts, spendAttemptsOrReserve } from '#platform/attempts'
import { HOUR, MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'

function wrongPasswords(name: string, max: number, window: number): AttemptLimit {
	return { name: `password ${name}`, max, window, message: 'Too many wrong passwords.' }
}

const FROM_ONE_NETWORK = wrongPasswords('from network', 10, 15 * MINUTE)
const FROM_ANYWHERE = wrongPasswords('from anywhere', 100, HOUR)
// Three networks can fill the limit above. The reserve still lets the owner in from a fourth.
const RESERVE_FOR_ONE_NETWORK = wrongPasswords('reserve for network', 3, HOUR)
const RESERVE = wrongPasswords('reserve', 300, HOUR)

/** Argon2id at the library's defaults. Keyboards compose accents differently, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
	return hash(password.normalize('NFKC'))
}

export interface PasswordGuess {
	email: string
	password: string
	network: string
}

/** Takes as long, and counts the same, whether or not there is a password to compare with. */
export async function isRightPassword(
	platform: Platform,
	{ email, password, network }: PasswordGuess,
	passwordHash: string | null | undefined,
): Promise<boolean> {
	// Guesses count against one password, so a new one starts with none, on every network.
	const guessed = `${email} ${passwordHash ?? ''}`
	const fromHere = { limit: FROM_ONE_NETWORK, subject: `${network} ${guessed}` }
	const { refund } = await spendAttemptsOrReserve(platform, {
		usual: [fromHere, { limit: FROM_ANYWHERE, subject: guessed }],
		reserve: [
			fromHere,
			{ limit: RESERVE_FOR_ONE_NETWORK, subject: fromHere.subject },
			{ limit: RESERVE, subject: guessed },
		],
	})
	if (!passwordHash) return hashPassword(password).then(() => false)
	if (!(await verify(passwordHash, password.normalize('NFKC')))) return false
	await refund()
	await forgiveAttempts(platform.db, fromHere.limit, fromHere.subject)
	return true
}
