import { eq } from 'drizzle-orm'
import { type Db, only, type Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { users } from '#schema/accounts'
import { accountChanged } from './events'

export type User = typeof users.$inferSelect

export function emailTaken(field = 'email'): Refusal {
	return new Refusal(409, 'email_taken', 'That e-mail address already has an account.', field)
}

export async function createUser(tx: Tx, user: typeof users.$inferInsert): Promise<User> {
	const [created] = await tx.insert(users).values(user).onConflictDoNothing().returning()
	if (created) return created
	throw emailTaken()
}

export async function findUserByEmail(db: Db, email: string): Promise<User | undefined> {
	const [user] = await db.select().from(users).where(eq(users.email, email))
	return user
}

export async function loadUser(db: Db, playerId: string): Promise<User> {
	return only(await db.select().from(users).where(eq(users.id, playerId)))
}

export async function updateUser(tx: Tx, playerId: string, changes: Partial<User>): Promise<void> {
	await tx.update(users).set(changes).where(eq(users.id, playerId))
	tx.announce(accountChanged({ playerId }))
}
