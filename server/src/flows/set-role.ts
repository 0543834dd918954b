import type { grantModerator } from '@rhythm/core/contract/accounts'
import type { Role } from '@rhythm/core/contract/fields'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { lockPlayers } from '#features/accounts/lock'
import { loadProfile } from '#features/accounts/profiles'
import { findUserByEmail, updateUser } from '#features/accounts/users'
import type { Platform } from '#platform/platform'
import { notFound } from '#platform/refusal'

/** Says whose account it is, so that the operator notices a wrong address. */
export function setRole(
	{ transact }: Platform,
	email: string,
	role: Role,
): Promise<ServedAnswer<typeof grantModerator>> {
	return transact(async (tx) => {
		const user = await findUserByEmail(tx, email)
		if (!user || (await lockPlayers(tx, [user.id])).get(user.id) === 'deleted')
			throw notFound('account')
		await updateUser(tx, user.id, { role })
		const { displayName } = await loadProfile(tx, user.id)
		return { id: user.id, email, displayName, emailConfirmed: user.emailConfirmed }
	})
}
