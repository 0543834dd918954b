import type { Role } from '@rhythm/core/contract/fields'
import { and, eq, ne, sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import { type Db, only, type Tx } from '#platform/database/db'
import { batchOf, sweepRows } from '#platform/database/sweep'
import { idList, textList } from '#platform/database/id-list'
import { mintToken } from '#platform/tokens'
import { sessions } from '#schema/accounts'
import { sessionsEnded } from './events'

const KEPT_UNUSED_FOR = 365 * DAY
const LAST_USED = sql`coalesce(used_at, sessions.created_at)`

export interface Session {
	sessionId: string
	playerId: string
	role: Role
}

export async function openSession(
	tx: Tx,
	playerId: string,
	now: Date,
	{ openedByCode }: { openedByCode: boolean },
): Promise<{ sessionId: string; token: string }> {
	const { token, tokenHash } = mintToken('session')
	const opened = await tx
		.insert(sessions)
		.values({ tokenHash, playerId, openedByCode, createdAt: now })
		.returning({ sessionId: sessions.id })
	return { ...only(opened), token }
}

/** The session's old token stops working. Undefined if the session has ended. */
export async function replaceToken(tx: Tx, sessionId: string): Promise<string | undefined> {
	const { token, tokenHash } = mintToken('session')
	const [session] = await tx
		.update(sessions)
		.set({ tokenHash })
		.where(eq(sessions.id, sessionId))
		.returning({ id: sessions.id })
	return session && token
}

export async function notePasswordSet(tx: Tx, sessionId: string): Promise<void> {
	await tx.update(sessions).set({ setPassword: true }).where(eq(sessions.id, sessionId))
}

/** Finding a session counts as using it. */
export async function findSessions(
	db: Db,
	tokenHashes: readonly string[],
	now: Date,
): Promise<(Session & { tokenHash: string })[]> {
	const found = await db.rows<Session & { tokenHash: string; due: boolean }>(sql`
		select token_hash as "tokenHash", sessions.id as "sessionId", player_id as "playerId", role,
			${LAST_USED} < ${before(now, DAY).toISOString()}::text::timestamptz as due
		from sessions join users on users.id = player_id
		where token_hash = any(${textList(tokenHashes)}) and status = 'active'`)
	const due = found.filter((session) => session.due).map(({ sessionId }) => sessionId)
	if (due.length > 0) {
		const renewed = batchOf(sessions, sql`id = any(${idList(due)})`)
		await db.rows(sql`update sessions set used_at = ${now} where ${renewed}`)
	}
	return found
}

export async function sweepSessions(db: Db, now: Date): Promise<void> {
	await sweepRows(db, sessions, sql`${LAST_USED} < ${before(now, KEPT_UNUSED_FOR)}`)
}

export async function liveSessionIds(db: Db, ids: readonly string[]): Promise<Set<string>> {
	const rows = await db.rows<{ id: string }>(
		sql`select id from sessions where id = any(${idList(ids)})`,
	)
	return new Set(rows.map(({ id }) => id))
}

export async function loadSession(
	db: Db,
	sessionId: string,
): Promise<typeof sessions.$inferSelect | undefined> {
	const [session] = await db.select().from(sessions).where(eq(sessions.id, sessionId))
	return session
}

export async function endSession(tx: Tx, { sessionId, playerId }: Session): Promise<void> {
	await tx.delete(sessions).where(eq(sessions.id, sessionId))
	tx.announce(sessionsEnded({ playerId }))
}

export async function endSessionsOf(
	tx: Tx,
	playerId: string,
	keptSessionId?: string,
): Promise<void> {
	const others = keptSessionId ? ne(sessions.id, keptSessionId) : undefined
	await tx.delete(sessions).where(and(eq(sessions.playerId, playerId), others))
	tx.announce(sessionsEnded({ playerId }))
}
