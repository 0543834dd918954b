import { SESSION_BREAK_MS } from '@rhythm/core/rules/play-session'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'

/** A play at one end of a session. A hidden play can be one, so that hiding it splits no session. */
export interface SessionEnd {
	id: string
	playedAt: Date
}

export const SESSION_BREAK = sql.raw(`interval '${SESSION_BREAK_MS} milliseconds'`)

/** Walks the player's plays in one direction, and selects those that have a break next. */
function playsBesideBreaks(playerId: string, from: SQL, direction: 'asc' | 'desc'): SQL {
	const order = sql.raw(`order by played_at ${direction}, id ${direction}`)
	return sql`
		select id, played_at as "playedAt" from (
			select id, played_at, lead(played_at) over (${order}) as neighbour
			from plays where player_id = ${playerId} and ${from}
		) as walked
		where neighbour is null or greatest(played_at - neighbour, neighbour - played_at) >= ${SESSION_BREAK}
		${order}`
}

/** The first plays of the sessions before a moment, or of the latest ones, newest first. */
export function loadSessionStarts(
	db: Db,
	playerId: string,
	earlierThan: Date | undefined,
	count: number,
): Promise<SessionEnd[]> {
	const from = earlierThan ? sql`played_at < ${earlierThan}` : sql`true`
	return db.rows(sql`${playsBesideBreaks(playerId, from, 'desc')} limit ${count}`)
}

/** The first and last plays of the session that holds a play of this time. */
export async function findSessionSpan(
	db: Db,
	playerId: string,
	playedAt: Date,
): Promise<{ first: SessionEnd; last: SessionEnd } | undefined> {
	const [first, last] = await db.rows<SessionEnd>(sql`
		(${playsBesideBreaks(playerId, sql`played_at <= ${playedAt}`, 'desc')} limit 1)
		union all (${playsBesideBreaks(playerId, sql`played_at >= ${playedAt}`, 'asc')} limit 1)
		order by "playedAt", id`)
	return first && last && { first, last }
}
