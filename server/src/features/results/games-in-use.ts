import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { SESSION_BREAK_MS } from '@rhythm/core/rules/play-session'
import { sql } from 'drizzle-orm'
import { before } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'

export interface GameInUse {
	id: string
	/** The song in progress, unless the game has gone silent during it. */
	chartId: string | null
}

/**
 * Of these sign-ins, the one with a song in progress, or else the one last signed in to or played on.
 * A home game stays signed in for weeks, so one that is switched off is passed over.
 */
export async function findGameInUse(
	db: Db,
	gameSessionIds: readonly string[],
	now: Date,
): Promise<GameInUse | undefined> {
	const [game] = await db.rows<GameInUse>(sql`
		select id, "chartId" from (
			select id, case when last_heard_at > ${before(now, ONLINE_WINDOW_MS)} then chart_id end as "chartId",
				greatest(started_at, (select played_at from plays where plays.id = last_play_id)) as used_at
			from game_sessions
			where id = any(${idList(gameSessionIds)}) and last_heard_at > ${before(now, SESSION_BREAK_MS)}
		) as heard
		order by "chartId" is null, used_at desc limit 1`)
	return game
}
