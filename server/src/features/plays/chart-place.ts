import { sql } from 'drizzle-orm'
import { type Db, only } from '#platform/database/db'
import { BUCKET } from './score-counts'

/** The rank of a player's best on a chart's world leaderboard, and the size of that board. */
export async function loadChartPlace(
	db: Db,
	playerId: string,
	chartId: string,
): Promise<{ rank: number | null; total: number }> {
	return only(
		await db.rows(sql`
			with entries as not materialized (
				select * from bests where chart_id = ${chartId} and not pad_only and listed
			), counts as not materialized (
				select * from score_counts where chart_id = ${chartId} and not pad_only
			)
			select (select coalesce(sum(players), 0)::int from counts) as total, (
				select 1 + (select coalesce(sum(players), 0) from counts where bucket > own.score / ${BUCKET})
					+ (select count(*) from entries where score > own.score and score < (own.score / ${BUCKET} + 1) * ${BUCKET})
					+ (select count(*) from entries where score = own.score and (arrived_at, play_id) < (own.arrived_at, own.play_id))
				from entries as own where player_id = ${playerId}
			)::int as rank`),
	)
}
