import { BESTS_TO_RANK, COUNTED_BESTS } from '@rhythm/core/rules/rating'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { type SQL, sql } from 'drizzle-orm'
import type { Notice } from '#notifications/policies'
import type { Db } from '#platform/database/db'
import { records } from '#platform/database/records'
import { countsAs, loadTitledCharts } from '#queries/charts'

/** A stored play, with the best that its player had on the chart before it. */
export interface ScoredPlay {
	playerId: string
	chartId: string
	score: number
	previousBest: number | null
	previousArrivedAt: Date | null
}

const PLAY_TYPES = {
	playerId: 'uuid',
	chartId: 'uuid',
	score: 'int',
	previousBest: 'int',
	previousArrivedAt: 'timestamptz',
}

/** Reading this many rows of a leaderboard costs far less than looking up 200 friends' bests. */
const MOST_OVERTAKEN = sql.raw('500')

/** The players whose best lies between a play's previous best and its score, as far as that many. */
const OVERTAKEN = sql`array(
	select player_id from bests
	where chart_id = play.chart_id and not pad_only and listed
		and score < play.score and score >= coalesce(previous_best, 0)
	order by score desc limit ${MOST_OVERTAKEN})`

const FRIENDS = sql.raw(
	`select other_id from friendships where player_id = play.player_id and status = 'accepted'`,
)

/** The friends among the overtaken or, where those were too many to read, all friends. */
const FRIENDS_TO_CHECK = sql`case cardinality(overtaken.ids)
	when 0 then '{}'
	when ${MOST_OVERTAKEN} then array(${FRIENDS})
	else array(select unnest(overtaken.ids) intersect ${FRIENDS})
end`

/** The condition that the best named `theirs` is among those that make its player's `all` rating. */
const COUNTS_IN_RATING = sql.raw(`(
	select count(*) >= ${BESTS_TO_RANK} and ${COUNTED_BESTS} >
		count(*) filter (where (-points, arrived_at) < (-theirs.points, theirs.arrived_at))
	from bests where player_id = theirs.player_id and not pad_only)`)

/** Notices for the friends whom these plays passed on a chart, if that score counts in their rating. */
export async function findBeatenFriends(db: Db, plays: readonly ScoredPlay[]): Promise<Notice[]> {
	const newBests = plays.filter(({ score, previousBest }) => score > (previousBest ?? 0))
	if (newBests.length === 0) return []
	// The first `offset 0` has the overtaken read once, and the second keeps the look-up by player.
	// The third has the rest of a friend's bests read only once their score is known to be beaten.
	const beaten = await db.rows<{ recipientId: string; senderId: string; chartId: string }>(sql`
		select theirs.player_id as "recipientId", play.player_id as "senderId", play.chart_id as "chartId"
		from ${records('play', newBests, PLAY_TYPES)},
		lateral (select ${OVERTAKEN} as ids offset 0) as overtaken,
		lateral (
			select * from (
				select player_id, score, points, arrived_at from bests
				where not pad_only and chart_id = play.chart_id and player_id = any(${FRIENDS_TO_CHECK})
				offset 0
			) as friends
			where score < play.score
				and (previous_best is null or (-score, arrived_at) < (-previous_best, previous_arrived_at))
			offset 0
		) as theirs
		where ${COUNTS_IN_RATING}`)
	if (beaten.length === 0) return []
	const charts = await loadTitledCharts(db, [...new Set(beaten.map(({ chartId }) => chartId))])
	return beaten.flatMap((notice) => {
		const chart = charts.get(notice.chartId)
		return chart ? { ...notice, kind: 'beaten', title: songTitle(chart) } : []
	})
}

/** Of the alerts that a player's scores were beaten, those whose sender still has the higher score. */
export async function keepStillBeaten<Beaten extends { chartId: string; player: { id: string } }>(
	db: Db,
	playerId: string,
	alerts: Beaten[],
): Promise<Beaten[]> {
	if (alerts.length === 0) return []
	const wanted = alerts.map(({ chartId, player }, index) => ({
		chartId,
		friendId: player.id,
		index,
	}))
	const types = { chartId: 'uuid', friendId: 'uuid', index: 'int' }
	const bestOf = (player: SQL): SQL => sql`(
		select score from bests
		where (player_id, pad_only, chart_id) = (${player}, false, ${countsAs(sql`alert.chart_id`)}))`
	const held = await db.rows<{ index: number }>(sql`
		select index from ${records('alert', wanted, types)}
		where ${bestOf(sql`friend_id`)} > ${bestOf(sql`${playerId}`)}`)
	return held.flatMap(({ index }) => alerts[index] ?? [])
}
