import type { register } from '@rhythm/core/contract/accounts'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { loadMe } from '#features/accounts/me'
import { isRightCode, spendCode, wrongCode } from '#features/accounts/one-time-codes'
import { hashPassword } from '#features/accounts/passwords'
import { createProfile } from '#features/accounts/profiles'
import { openSession } from '#features/accounts/sessions'
import { createUser } from '#features/accounts/users'
import type { Platform } from '#platform/platform'

export async function signUp(
	{ db, clock, transact }: Platform,
	{ email, password, code, ...profile }: ParsedInput<typeof register>['body'],
): Promise<ServedAnswer<typeof register>> {
	const now = clock.now()
	if (code && !(await isRightCode(db, { email, code }, now))) throw wrongCode(401)
	const passwordHash = password ? await hashPassword(password) : null
	const byCode = code !== undefined

	return transact(async (tx) => {
		if (code && !(await spendCode(tx, { email, code }))) throw wrongCode(401)
		const { id } = await createUser(tx, {
			email,
			emailConfirmed: byCode,
			passwordHash,
			createdAt: now,
		})
		await createProfile(tx, { playerId: id, ...profile })
		return {
			token: await openSession(tx, id, now, { openedByCode: byCode }),
			user: await loadMe(tx, id, now),
		}
	})
}
