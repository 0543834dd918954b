import type { RankChanges } from '@rhythm/core/contract/results'
import { and, between, desc, eq, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { playSessionRanks, playSessionSweep } from '#schema/results'
import { SESSION_BREAK } from './session-spans'

const PLAYS_AT_ONCE = sql.raw('100')
const LOWEST_ID = '00000000-0000-0000-0000-000000000000'

export interface SweptPlay {
	id: string
	playerId: string
	playedAt: Date
	endsSession: boolean
}

/** Sessions from before a server's first start get no ranks, since the lists have moved on. */
export async function beginSweep(db: Db, firstStart: Date): Promise<void> {
	await db
		.insert(playSessionSweep)
		.values({ playedAt: firstStart, playId: LOWEST_ID })
		.onConflictDoNothing()
}

/**
 * Gives the next plays made up to a moment, and moves the sweep past them. It gives none while another
 * process is sweeping.
 */
export async function sweepNextPlays(tx: Tx, until: Date): Promise<SweptPlay[]> {
	const [swept] = await tx.select().from(playSessionSweep).for('update', { skipLocked: true })
	if (!swept) return []
	const plays = await tx.rows<SweptPlay>(sql`
		select id, player_id as "playerId", played_at as "playedAt", not exists (
			select from plays as later
			where later.player_id = plays.player_id and later.played_at > plays.played_at
				and later.played_at < plays.played_at + ${SESSION_BREAK} offset 0
		) as "endsSession"
		from plays where (played_at, id) > (${swept.playedAt}, ${swept.playId}) and played_at <= ${until}
		order by played_at, id limit ${PLAYS_AT_ONCE}`)
	const last = plays.at(-1)
	if (last) await tx.update(playSessionSweep).set({ playedAt: last.playedAt, playId: last.id })
	return plays
}

export async function saveSessionRanks(
	db: Db,
	noted: typeof playSessionRanks.$inferInsert,
): Promise<void> {
	await db.insert(playSessionRanks).values(noted).onConflictDoNothing()
}

/** A late play may have lengthened the session since its ranks were noted. */
export async function findSessionRanks(
	db: Db,
	playerId: string,
	{ startedAt, endedAt }: { startedAt: Date; endedAt: Date },
): Promise<RankChanges | undefined> {
	const [noted] = await db
		.select({ ranks: playSessionRanks.ranks })
		.from(playSessionRanks)
		.where(
			and(
				eq(playSessionRanks.playerId, playerId),
				between(playSessionRanks.endedAt, startedAt, endedAt),
			),
		)
		.orderBy(desc(playSessionRanks.endedAt))
		.limit(1)
	return noted?.ranks
}

export async function eraseSessionRanks(tx: Tx, playerId: string): Promise<void> {
	await tx.delete(playSessionRanks).where(eq(playSessionRanks.playerId, playerId))
}
