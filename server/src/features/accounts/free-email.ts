import { type AttemptLimit, requireAttemptLeft, spendAttempt } from '#platform/attempts'
import { MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'
import { emailTaken, findUserByEmail } from './users'

// Counted against the network alone. Counted against the address, it would lock its owner out.
const TAKEN_ADDRESSES: AttemptLimit = {
	name: 'taken address',
	max: 10,
	window: 15 * MINUTE,
	message: 'Too many addresses were tried that already have an account.',
	isFloodLimit: true,
}

/**
 * For a caller who has not proved that the address is theirs, so that each "taken" is a guess. Past
 * the limit a free address is refused too, or the refusal itself would say "taken".
 */
export async function requireFreeEmail(
	platform: Platform,
	{ email, network }: { email: string; network: string },
	field?: string,
): Promise<void> {
	if (!(await findUserByEmail(platform.db, email))) {
		return requireAttemptLeft(platform, TAKEN_ADDRESSES, network)
	}
	await spendAttempt(platform, TAKEN_ADDRESSES, network, email)
	throw emailTaken(field)
}
