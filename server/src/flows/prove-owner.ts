import { ONE_TIME_CODE_LIFETIME_MS } from '@rhythm/core/contract/accounts'
import { isRightCode, spendCode, wrongCode } from '#features/accounts/one-time-codes'
import { isRightPassword } from '#features/accounts/passwords'
import { loadSession, type Session } from '#features/accounts/sessions'
import { loadUser } from '#features/accounts/users'
import { before } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { Refusal, unauthorized } from '#platform/refusal'
import { lockSession } from './lock-session'

export interface OwnerProof {
	oldPassword?: string
	code?: string
	network: string
}

/** Locks the player and uses the proof up. It comes first in the change's transaction. */
export type SpendProof = (tx: Tx) => Promise<{ provesAddress: boolean }>

/** A session alone may be a borrowed phone, so a change to the ways into an account needs more. */
export async function proveOwner(
	platform: Platform,
	session: Session,
	{ oldPassword, code, network }: OwnerProof,
): Promise<SpendProof> {
	const { db, clock } = platform
	const { email, passwordHash } = await loadUser(db, session.playerId)
	if (!email) throw unauthorized()

	if (code) {
		if (!(await isRightCode(platform, { email, code, network }))) throw wrongCode(403)
	} else if (oldPassword) {
		const guess = { email, password: oldPassword, network }
		if (!(await isRightPassword(platform, guess, passwordHash))) {
			const message = 'That is not your current password.'
			throw new Refusal(403, 'wrong_password', message, 'oldPassword')
		}
	} else {
		const stored = await loadSession(db, session.sessionId)
		if (
			!stored?.openedByCode ||
			stored.createdAt <= before(clock.now(), ONE_TIME_CODE_LIFETIME_MS)
		) {
			throw new Refusal(403, 'proof_needed', 'Give your current password or a one-time code.')
		}
	}

	return async (tx) => {
		await lockSession(tx, session)
		const spent = code
			? await spendCode(tx, { email, code, network })
			: { provesAddress: false }
		if (!spent) throw wrongCode(403)
		return spent
	}
}
