import type { setPassword } from '@rhythm/core/contract/accounts'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { CODE_LIFETIME, isRightCode, spendCode, wrongCode } from '#features/accounts/one-time-codes'
import { hashPassword, isRightPassword } from '#features/accounts/passwords'
import { endSessionsOf, type Session, wasOpenedByCodeSince } from '#features/accounts/sessions'
import { loadUser, updateUser } from '#features/accounts/users'
import { before } from '#platform/clock'
import type { Platform } from '#platform/platform'
import { Refusal, unauthorized } from '#platform/refusal'
import { lockSession } from './lock-session'

export async function changePassword(
	platform: Platform,
	session: Session,
	{ password, oldPassword, code }: ParsedInput<typeof setPassword>['body'],
	address: string,
): Promise<void> {
	const { db, clock, transact } = platform
	const now = clock.now()
	const { id, email, passwordHash: oldHash } = await loadUser(db, session.playerId)
	if (!email) throw unauthorized()

	if (code) {
		if (!(await isRightCode(db, { email, code }, now))) throw wrongCode(403)
	} else if (oldPassword) {
		if (
			!(await isRightPassword(platform, { email, password: oldPassword, address }, oldHash))
		) {
			throw new Refusal(
				403,
				'wrong_password',
				'That is not your current password.',
				'oldPassword',
			)
		}
	} else if (!(await wasOpenedByCodeSince(db, session.sessionId, before(now, CODE_LIFETIME)))) {
		throw new Refusal(403, 'proof_needed', 'Give your current password or a one-time code.')
	}

	const passwordHash = await hashPassword(password)
	await transact(async (tx) => {
		await lockSession(tx, session)
		if (code && !(await spendCode(tx, { email, code }))) throw wrongCode(403)
		await updateUser(tx, id, { passwordHash })
		await endSessionsOf(tx, id, session.sessionId)
	})
}
