import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { sql } from 'drizzle-orm'
import { after, before } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { unauthorized } from '#platform/refusal'
import { playingChanged } from './events'
import { type GameSession, IDLE_LIMITS } from './game-sessions'

/** A heartbeat, with its song in progress, or a finished play. */
type Activity = { chartId: string | null; playId?: never } | { playId: string; chartId?: never }

/** A finished play or a song in progress puts off the idle limit; a bare heartbeat does not. */
export async function markGameHeard(
	tx: Tx,
	{ gameSessionId, playerId, locationType }: GameSession,
	{ chartId = null, playId }: Activity,
	now: Date,
): Promise<void> {
	const idleAt = (playId ?? chartId) ? after(now, IDLE_LIMITS[locationType]) : null
	const [prior] = await tx.rows<{ live: boolean; chartId: string | null }>(sql`
		update game_sessions g
		set last_heard_at = ${now}, live = true, chart_id = ${chartId},
			idle_at = coalesce(${idleAt}, g.idle_at),
			last_play_id = coalesce(${playId ?? null}, case when prior.live then g.last_play_id end)
		from (
			select id, chart_id, live and last_heard_at > ${before(now, ONLINE_WINDOW_MS)} as live
			from game_sessions where id = ${gameSessionId} for no key update
		) prior
		where g.id = prior.id
		returning prior.live, prior.chart_id as "chartId"`)
	if (!prior) throw unauthorized()
	if (playId || !prior.live || prior.chartId !== chartId) {
		tx.announce(playingChanged({ playerId, started: !prior.live }))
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
