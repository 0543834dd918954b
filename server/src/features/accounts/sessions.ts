import type { Role } from '@rhythm/core/contract/fields'
import { and, eq, ne, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { idList, textList } from '#platform/database/id-list'
import { mintToken } from '#platform/tokens'
import { sessions } from '#schema/accounts'
import { sessionsEnded } from './events'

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
): Promise<string> {
	const { token, tokenHash } = mintToken('session')
	await tx.insert(sessions).values({ tokenHash, playerId, openedByCode, createdAt: now })
	return token
}

export async function findSessions(
	db: Db,
	tokenHashes: readonly string[],
): Promise<(Session & { tokenHash: string })[]> {
	return db.rows(sql`
		select token_hash as "tokenHash", sessions.id as "sessionId", player_id as "playerId", role
		from sessions join users on users.id = player_id
		where token_hash = any(${textList(tokenHashes)}) and status = 'active'`)
}

export async function liveSessionIds(db: Db, ids: readonly string[]): Promise<Set<string>> {
	const rows = await db.rows<{ id: string }>(
		sql`select id from sessions where id = any(${idList(ids)})`,
	)
	return new Set(rows.map(({ id }) => id))
}

export async function wasOpenedByCodeSince(
	db: Db,
	sessionId: string,
	since: Date,
): Promise<boolean> {
	const [session] = await db.select().from(sessions).where(eq(sessions.id, sessionId))
	return session !== undefined && session.openedByCode && session.createdAt > since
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
