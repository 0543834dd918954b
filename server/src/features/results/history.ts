import { MAX_SECONDS_AGO } from '@rhythm/core/rules/late-plays'
import { COUNTED_BESTS } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { before, SECOND } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { ARRIVED_AT, COUNTED_PLAYS } from '#queries/counted-plays'
import {
	type Baseline,
	type CountedPlay,
	type EarlierBest,
	replay,
	type ReplayedPlay,
} from './replay'

export const IN_ARRIVAL_ORDER = sql`order by ${ARRIVED_AT}, plays.id`
export const NEWEST_FIRST = sql`order by plays.played_at desc, plays.id desc`

/** `rest` is the end of the statement: more conditions, each after an `and`, then any order. */
export function loadCountedPlays(db: Db, playerId: string, rest: SQL): Promise<CountedPlay[]> {
	return db.rows(sql`
		select plays.id, plays.chart_id as "chartId", plays.score, charts.difficulty,
			plays.played_at as "playedAt", ${ARRIVED_AT} as "arrivedAt"
		from ${COUNTED_PLAYS} where plays.player_id = ${playerId} ${rest}`)
}

/**
 * The player's bests as they stood just before a moment. Most are still their bests today, so only
 * the charts that they have improved since are looked up among their plays.
 */
async function loadBaseline(
	db: Db,
	playerId: string,
	moment: Date,
	chartIds: string[],
): Promise<Baseline> {
	const bests = await db.rows<EarlierBest & { bestCount: number }>(sql`
		with today as materialized (
			select chart_id, score, points, arrived_at from bests
			where player_id = ${playerId} and not pad_only
		), earlier as (
			select * from today where arrived_at < ${moment}
			union all (
				select distinct on (plays.chart_id)
					plays.chart_id, plays.score, plays.score * charts.difficulty, ${ARRIVED_AT}
				from ${COUNTED_PLAYS}
				where plays.player_id = ${playerId} and plays.played_at < ${moment} and ${ARRIVED_AT} < ${moment}
					and plays.chart_id = any(array(select chart_id from today where arrived_at >= ${moment}))
				order by plays.chart_id, plays.score desc, ${ARRIVED_AT}
			)
		)
		select chart_id as "chartId", score, points, arrived_at as "arrivedAt",
			(select count(*)::int from earlier) as "bestCount"
		from (
			(select * from earlier order by points desc, arrived_at limit ${sql.raw(`${COUNTED_BESTS}`)})
			union select * from earlier where chart_id = any(${idList(chartIds)})
		) as needed`)
	return { bests, bestCount: bests[0]?.bestCount ?? 0 }
}

/** Gives these plays in the order that they arrived, each with what it did to the rating. */
export async function ratePlays(
	db: Db,
	playerId: string,
	wanted: readonly CountedPlay[],
): Promise<ReplayedPlay[]> {
	if (wanted.length === 0) return []
	const arrivals = wanted.map(({ arrivedAt }) => +arrivedAt).sort((a, b) => a - b)
	const [first, last] = [new Date(arrivals[0] ?? 0), new Date(arrivals.at(-1) ?? 0)]
	// Late plays of another evening may have arrived in between. The bounds on `played_at` only let
	// the index be used.
	const arrived = await loadCountedPlays(
		db,
		playerId,
		sql`and plays.played_at between ${before(first, MAX_SECONDS_AGO * SECOND)} and ${last}
			and ${ARRIVED_AT} between ${first} and ${last} ${IN_ARRIVAL_ORDER}`,
	)
	const baseline = await loadBaseline(db, playerId, first, chartIdsOf(arrived))
	const ids = new Set(wanted.map(({ id }) => id))
	return replay(baseline, arrived).filter(({ id }) => ids.has(id))
}

/** By play id. It needs only the plays on the same charts, however far apart in time these are. */
export async function loadPreviousBests(
	db: Db,
	playerId: string,
	plays: readonly CountedPlay[],
): Promise<Map<string, number | null>> {
	const attempts = await loadCountedPlays(
		db,
		playerId,
		sql`and plays.chart_id = any(${idList(chartIdsOf(plays))}) ${IN_ARRIVAL_ORDER}`,
	)
	const replayed = replay({ bests: [], bestCount: 0 }, attempts)
	return new Map(replayed.map(({ id, previousBest }) => [id, previousBest]))
}

export function chartIdsOf(plays: readonly CountedPlay[]): string[] {
	return [...new Set(plays.map(({ chartId }) => chartId))]
}
