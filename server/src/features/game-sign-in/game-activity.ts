import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { sql } from 'drizzle-orm'
import { after, before } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { records } from '#platform/database/records'
import { unauthorized } from '#platform/refusal'
import { playingChanged } from './events'
import { type GameSession, IDLE_LIMITS } from './game-sessions'

/** A heartbeat, with its song in progress, or a finished play. */
type Activity = GameSession & { chartId: string | null; playId?: string }

/** A finished play or a song in progress puts off the idle limit; a bare heartbeat does not. */
export async function markGamesHeard(tx: Tx, activities: Activity[], now: Date): Promise<void> {
	const heard = activities.map(({ gameSessionId, chartId, playId, locationType }) => ({
		id: gameSessionId,
		chartId,
		playId,
		idleAt: (playId ?? chartId) ? after(now, IDLE_LIMITS[locationType]) : null,
	}))
	const types = { id: 'uuid', chartId: 'uuid', playId: 'uuid', idleAt: 'timestamptz' }
	const ids = idList(heard.map(({ id }) => id))
	const marked = await tx.rows<{ playerId: string; started: boolean; changed: boolean }>(sql`
		update game_sessions g
		set last_heard_at = ${now}, live = true, chart_id = heard.chart_id,
			idle_at = coalesce(heard.idle_at, g.idle_at),
			last_play_id = coalesce(heard.play_id, case when prior.live then g.last_play_id end)
		from ${records('heard', heard, types)} join (
			select id, chart_id, live and last_heard_at > ${before(now, ONLINE_WINDOW_MS)} as live
			from game_sessions where id = any(${ids}) for no key update
		) prior using (id)
		where g.id = prior.id and g.id = any(${ids})
		returning player_id as "playerId", not prior.live as started,
			heard.play_id is not null or prior.chart_id is distinct from heard.chart_id as changed`)
	if (marked.length < heard.length) throw unauthorized()
	for (const { playerId, started, changed } of marked) {
		if (started || changed) tx.announce(playingChanged({ playerId, started }))
	}
}

async function announceEach(tx: Tx, changed: Promise<{ playerId: string }[]>): Promise<void> {
	for (const { playerId } of await changed)
		tx.announce(playingChanged({ playerId, started: false }))
}

/** For a play that a moderator has hidden. */
export function forgetLastPlay(tx: Tx, playId: string): Promise<void> {
	return announceEach(
		tx,
		tx.rows(sql`
			update game_sessions set last_play_id = null where live and last_play_id = ${playId}
			returning player_id as "playerId"`),
	)
}

/** A locked row is being heard from, or swept by another process. */
export function sweepSilentGames(tx: Tx, now: Date): Promise<void> {
	return announceEach(
		tx,
		tx.rows(sql`
			update game_sessions set live = false
			where id = any(array(
				select id from game_sessions
				where live and (last_heard_at <= ${before(now, ONLINE_WINDOW_MS)} or idle_at <= ${now})
				for no key update skip locked))
			returning player_id as "playerId"`),
	)
}
