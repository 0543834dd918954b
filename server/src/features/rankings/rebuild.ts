import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { addToCounters, type CounterPart } from '#platform/database/counters'
import type { Tx } from '#platform/database/db'
import { type Derived, mendWrongRows } from '#platform/database/reconcile'
import { countsOf, RANK_COUNTERS, ratingsOfBests } from './rating-sql'

/**
 * `players` is a condition on the player id in the named column. The joined tables go without it:
 * the planner takes a narrow range of ids for one row, and would scan it again for each rating.
 */
export function derivedRatings(players: (column: string) => SQL): Derived {
	return {
		table: 'ratings',
		key: ['player_id', 'board'],
		values: ['rating', 'reached_at', 'best_count', 'listed', 'country', 'region'],
		part: players('player_id'),
		wanted: sql`
			select player_id, board, earned.rating, earned.best_count, profiles.country, profiles.region,
				users.status <> 'suspended' as listed,
				case when kept.rating = earned.rating then kept.reached_at else earned.reached_at end
					as reached_at
			from (${ratingsOfBests(players('player_id'))}) as earned
			join profiles using (player_id)
			join users on users.id = player_id
			left join ratings as kept using (player_id, board)`,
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

export function rankCounters(board: number): CounterPart {
	const entries = sql`(
		select board, country, region, shortfall, count(*) as players from ratings
		where listed and board = ${board} group by 1, 2, 3, 4
	)`
	return { ...RANK_COUNTERS, part: sql`board = ${board}`, wanted: countsOf(entries) }
}
