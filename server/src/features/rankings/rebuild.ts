import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { addToCounters, type CounterPart } from '#platform/database/counters'
import type { Tx } from '#platform/database/db'
import { type Derived, mendWrongRows } from '#platform/database/reconcile'
import { countsOf, RANK_COUNTERS, RATING_VALUES, wantedRatings, WIDEST } from './rating-sql'

/** `players` is a condition on the player id in the named column. */
export function derivedRatings(players: (column: string) => SQL): Derived {
	return {
		table: 'ratings',
		key: ['player_id', 'board'],
		values: RATING_VALUES,
		part: players('player_id'),
		wanted: wantedRatings(players('player_id')),
	}
}

/** Moves the counters with the ratings, so that ranks stay exact during a rebuild. */
export async function mendRatings(tx: Tx, ratings: Derived): Promise<number> {
	const moves = sql`(
		select board, country, region, ${sql.raw(`${MAX_RATING_STEPS}`)} - rating as shortfall, 1 as players
		from wrong where listed
		union all
		select board, country, region, shortfall, -1 from ratings
		where listed and (player_id, board) in (select player_id, board from wrong)
	)`
	return mendWrongRows(tx, ratings, addToCounters(RANK_COUNTERS, countsOf(moves)))
}

/** Counters are checked one of the widest buckets at a time, which keeps each statement short. */
export const BANDS = Math.floor(MAX_RATING_STEPS / WIDEST) + 1

export function rankCounters(board: number, band: number): CounterPart {
	const entries = sql`(
		select board, country, region, shortfall, count(*) as players from ratings
		where listed and board = ${board}
			and shortfall >= ${band * WIDEST} and shortfall < ${(band + 1) * WIDEST}
		group by 1, 2, 3, 4
	)`
	// A stray counter beyond either end belongs to the band at that end.
	const bandOfCounter = sql.raw(
		`greatest(0, least(bucket::int * width / ${WIDEST}, ${BANDS - 1}))`,
	)
	const part = sql`board = ${board} and ${bandOfCounter} = ${band}`
	return { ...RANK_COUNTERS, part, wanted: countsOf(entries) }
}
