import type { issueOneTimeCode } from '@rhythm/core/contract/accounts'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { randomCode, storeCode } from '#features/accounts/one-time-codes'
import { loadProfile } from '#features/accounts/profiles'
import { findUserByEmail } from '#features/accounts/users'
import type { Platform } from '#platform/platform'
import { notFound } from '#platform/refusal'

/** The way back in for a player whom mail cannot reach. */
export async function issueCode(
	platform: Platform,
	email: string,
): Promise<ServedAnswer<typeof issueOneTimeCode>> {
	const user = await findUserByEmail(platform.db, email)
	if (!user) throw notFound('account')
	const { displayName } = await loadProfile(platform.db, user.id)
	const code = randomCode('issued')
	const expiresAt = await storeCode(platform, { email, code, kind: 'issued' })
	return { id: user.id, email, displayName, emailConfirmed: user.emailConfirmed, code, expiresAt }
}
