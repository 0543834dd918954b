import { IDLE_LIMITS } from '@rhythm/core/rules/late-plays'
import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { sql } from 'drizzle-orm'
import { after, before, latestCredible, SECOND } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { records } from '#platform/database/records'
import { unauthorized } from '#platform/refusal'
import { endIfIdle } from './end-game-sessions'
import { playingChanged } from './events'
import { type GameSession, isSignedInAt } from './game-sessions'

/** A heartbeat, with its song in progress, or a finished play. */
type Activity = GameSession & { chartId: string | null; playId?: string; playedAt?: Date }

/** A game rounds `secondsAgo` up, which can date a play this much too early. */
const ROUNDING = SECOND

/**
 * Judges each play's token as of the moment of the play, and counts the play as activity. It never
 * signs anybody back in. A start that was noted while the clock ran ahead refuses no play. Gives the
 * sign-ins that have not ended.
 */
export async function admitLatePlays(
	tx: Tx,
	plays: (GameSession & { playedAt: Date })[],
	now: Date,
): Promise<Set<string>> {
	if (plays.length === 0) return new Set()
	const late = plays.map(({ gameSessionId, playedAt, locationType }) => ({
		id: gameSessionId,
		playedAt,
		latestStart: after(playedAt, ROUNDING),
		nextIdleAt: after(playedAt, IDLE_LIMITS[locationType]),
	}))
	const time = 'timestamptz'
	const types = { id: 'uuid', playedAt: time, latestStart: time, nextIdleAt: time }
	const ids = late.map(({ id }) => id)
	await endIfIdle(tx, ids, now)
	const admitted = await tx.rows<{ id: string; signedIn: boolean }>(sql`
		update game_sessions set idle_at = greatest(idle_at, next_idle_at)
		from ${records('late', late, types)}
		where game_sessions.id = late.id and token_hash is not null
			and (started_at <= latest_start or started_at > ${latestCredible(now)})
			and played_at < least(idle_at, ended_at)
		returning late.id, signed_in as "signedIn"`)
	if (admitted.length < late.length) throw unauthorized()
	return new Set(admitted.filter(({ signedIn }) => signedIn).map(({ id }) => id))
}

/** A finished play or a song in progress puts off the idle limit; a bare heartbeat does not. */
export async function markGamesHeard(tx: Tx, activities: Activity[], now: Date): Promise<void> {
	if (activities.length === 0) return
	const heard = activities.map(({ gameSessionId, chartId, playId, playedAt, locationType }) => ({
		id: gameSessionId,
		chartId,
		playId,
		idleAt: (playId ?? chartId) ? after(playedAt ?? now, IDLE_LIMITS[locationType]) : null,
	}))
	const types = { id: 'uuid', chartId: 'uuid', playId: 'uuid', idleAt: 'timestamptz' }
	const ids = idList(heard.map(({ id }) => id))
	const marked = await tx.rows<{ playerId: string; started: boolean; changed: boolean }>(sql`
		update game_sessions g
		set last_heard_at = ${now}, live = true, chart_id = heard.chart_id,
			idle_at = greatest(heard.idle_at, g.idle_at),
			last_play_id = coalesce(heard.play_id, case when prior.live then g.last_play_id end)
		from ${records('heard', heard, types)} join (
			select id, chart_id, live and last_heard_at > ${before(now, ONLINE_WINDOW_MS)} as live
			from game_sessions where id = any(${ids}) and ${isSignedInAt(now)} for no key update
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
