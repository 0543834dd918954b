import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import { addToCounters } from '#platform/database/counters'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { countsOf, RANK_COUNTERS, RATING_VALUES, wantedRatings } from './rating-sql'

export interface Rise {
	playerId: string
	board: number
	rating: number
	oldRating: number
	oldReachedAt: Date
}

const VALUES = sql.raw(RATING_VALUES.join())
const NEW_VALUES = sql.raw(RATING_VALUES.map((column) => `excluded.${column}`).join())

const ENTRY_CHANGES = sql.raw(`(
	select board, country, region, shortfall, -1 as players from former where listed
	union all
	select board, country, region, ${MAX_RATING_STEPS} - rating, 1 from fresh where listed
)`)

/**
 * The one path that writes ratings: brings locked players' ratings, and the counters, into line
 * with their bests, profile and level, and gives the ratings that rose. The counters stay locked
 * until the commit, so call it late, and once.
 */
export function writeRatings(tx: Tx, playerIds: readonly string[]): Promise<Rise[]> {
	const theirs = sql`player_id = any(${idList(playerIds)})`
	return tx.rows(sql`
		with former as (select * from ratings where ${theirs}),
		fresh as (${wantedRatings(theirs)}),
		dropped as (
			delete from ratings
			where ${theirs} and (player_id, board) not in (select player_id, board from fresh)
		), written as (
			insert into ratings (player_id, board, ${VALUES})
			select player_id, board, ${VALUES} from fresh
			except select player_id, board, ${VALUES} from former
			on conflict (player_id, board) do update set (${VALUES}) = (${NEW_VALUES})
		), counted as (${addToCounters(RANK_COUNTERS, countsOf(ENTRY_CHANGES))})
		select player_id as "playerId", board, fresh.rating, former.rating as "oldRating", former.reached_at as "oldReachedAt"
		from fresh join former using (player_id, board) where fresh.rating > former.rating`)
}
