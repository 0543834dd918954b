import { MAX_SECONDS_AGO } from '@rhythm/core/rules/late-plays'
import { COUNTED_BESTS } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { before, HOUR, SECOND } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { countsAs } from '#queries/charts'
import { ARRIVED_AT, COUNTED_PLAYS } from '#queries/counted-plays'
import {
	type Baseline,
	type CountedPlay,
	type EarlierBest,
	replay,
	type ReplayedPlay,
} from './replay'

/** A late play may also have waited its turn at the server. */
const LONGEST_DELAY = MAX_SECONDS_AGO * SECOND + HOUR

const IN_ARRIVAL_ORDER = sql`order by ${ARRIVED_AT}, plays.id`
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
	// Older plays had surely arrived, so they are read from the index alone, which lacks that time.
	const surelyArrived = before(moment, LONGEST_DELAY)
	const bests = await db.rows<EarlierBest & { bestCount: number }>(sql`
		with today as materialized (
			select chart_id, score, points, arrived_at from bests
			where player_id = ${playerId} and not pad_only
		), attempts as (
			select chart_id, score, played_at as arrived_at from plays
			where player_id = ${playerId} and not hidden and played_at < ${surelyArrived}
			union all
			select chart_id, score, ${ARRIVED_AT} from plays
			where player_id = ${playerId} and not hidden
				and played_at between ${surelyArrived} and ${moment} and ${ARRIVED_AT} < ${moment}
		), beaten as (
			select distinct on (chart_id) * from attempts
			-- As a truth value, the list is hashed once instead of being joined row by row.
			where (chart_id in (select chart_id from today where arrived_at >= ${moment})) is true
				and exists (select from today where arrived_at >= ${moment})
			order by chart_id, score desc, arrived_at
		), earlier as (
			select * from today where arrived_at < ${moment}
			union all
			select chart_id, score, score * (select difficulty from charts where id = chart_id), arrived_at
			from beaten
		)
		select chart_id as "chartId", score, points, arrived_at as "arrivedAt",
			(select count(*)::int from earlier) as "bestCount"
		from (
			(select * from earlier order by points desc, arrived_at limit ${sql.raw(`${COUNTED_BESTS}`)})
			union select * from earlier where chart_id in (select unnest(${idList(chartIds)}))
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
		sql`and plays.played_at between ${before(first, LONGEST_DELAY)} and ${last}
			and ${ARRIVED_AT} between ${first} and ${last} ${IN_ARRIVAL_ORDER}`,
	)
	const baseline = await loadBaseline(db, playerId, first, chartIdsOf(arrived))
	const ids = new Set(wanted.map(({ id }) => id))
	return replay(baseline, arrived).filter(({ id }) => ids.has(id))
}

/** The best before each attempt at one chart, without replaying the years that may lie between them. */
export async function replayChart(
	db: Db,
	playerId: string,
	chartId: string,
): Promise<Pick<ReplayedPlay, 'id' | 'previousBest'>[]> {
	const rest = sql`and plays.chart_id = ${countsAs(chartId)} ${IN_ARRIVAL_ORDER}`
	return replay({ bests: [], bestCount: 0 }, await loadCountedPlays(db, playerId, rest))
}

export function chartIdsOf(plays: readonly CountedPlay[]): string[] {
	return [...new Set(plays.map(({ chartId }) => chartId))]
}
