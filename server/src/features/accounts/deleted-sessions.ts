import { eq, lte, sql } from 'drizzle-orm'
import { after, DAY } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { sweepRows } from '#platform/database/sweep'
import { digest } from '#platform/tokens'
import { deletedSessions, sessions } from '#schema/accounts'

const KEPT_FOR = 7 * DAY

/** A phone that never got the deletion's answer learns the outcome from its next refusal. */
export async function markSessionsDeleted(tx: Tx, playerId: string, now: Date): Promise<void> {
	const expiresAt = sql`${after(now, KEPT_FOR)}::timestamptz`.as('expires_at')
	await tx
		.insert(deletedSessions)
		.select(
			tx
				.select({ tokenHash: sessions.tokenHash, expiresAt })
				.from(sessions)
				.where(eq(sessions.playerId, playerId)),
		)
}

export async function isDeletedSession(db: Db, token: string): Promise<boolean> {
	return (await db.$count(deletedSessions, eq(deletedSessions.tokenHash, digest(token)))) > 0
}

export async function sweepDeletedSessions(db: Db, now: Date): Promise<void> {
	await sweepRows(db, deletedSessions, lte(deletedSessions.expiresAt, now))
}
