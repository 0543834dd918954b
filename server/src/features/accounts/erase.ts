import { eq } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { profiles, users } from '#schema/accounts'
import { dropCodesOf } from './one-time-codes'
import { createUser, loadUser } from './users'

/** A real date could tie two emptied rows to each other, or to a person. */
const NO_DATE = new Date(0)

/** Frees the name and the address. Only the bare id stays, marked as deleted. */
export async function eraseAccount(tx: Tx, playerId: string): Promise<void> {
	const { email } = await loadUser(tx, playerId)
	if (email) await dropCodesOf(tx, email)
	const [profile] = await tx.delete(profiles).where(eq(profiles.playerId, playerId)).returning()
	releaseFiles(tx, profile?.avatarKey)
	await tx
		.update(users)
		.set({
			status: 'deleted',
			email: null,
			emailConfirmed: false,
			passwordHash: null,
			role: 'player',
			createdAt: NO_DATE,
		})
		.where(eq(users.id, playerId))
}

/** A new id for what outlives an account, so that nothing leads back to the old one. */
export async function createDeletedPlayer(tx: Tx): Promise<string> {
	return (await createUser(tx, { status: 'deleted', createdAt: NO_DATE })).id
}
