import { hashPassword, isRightPassword } from '#features/accounts/passwords'
import { loadSession, notePasswordSet, type Session } from '#features/accounts/sessions'
import { loadUser, updateUser } from '#features/accounts/users'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { endAllAccess } from './end-all-access'
import { type OwnerProof, proveOwner, type SpendProof } from './prove-owner'

type PasswordChange = OwnerProof & { password: string }

/** A change uses up its own proof, so the retry after a lost answer comes with a stale one. */
async function isAlreadyDone(
	platform: Platform,
	{ sessionId, playerId }: Session,
	{ password, network }: PasswordChange,
): Promise<boolean> {
	if (!(await loadSession(platform.db, sessionId))?.setPassword) return false
	const { email, passwordHash } = await loadUser(platform.db, playerId)
	return email !== null && isRightPassword(platform, { email, password, network }, passwordHash)
}

export async function changePassword(
	platform: Platform,
	session: Session,
	change: PasswordChange,
): Promise<void> {
	let spendProof: SpendProof
	try {
		spendProof = await proveOwner(platform, session, change)
	} catch (error) {
		const isWrongProof = error instanceof Refusal && error.status === 403
		if (isWrongProof && (await isAlreadyDone(platform, session, change))) return
		throw error
	}

	const { playerId, sessionId } = session
	const passwordHash = await hashPassword(change.password)
	await platform.transact(async (tx) => {
		const { provesAddress } = await spendProof(tx)
		await updateUser(tx, playerId, { passwordHash, emailConfirmed: provesAddress || undefined })
		await notePasswordSet(tx, sessionId)
		await endAllAccess(tx, playerId, sessionId)
	})
}
