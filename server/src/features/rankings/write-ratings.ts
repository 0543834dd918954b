import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import { addToCounters } from '#platform/database/counters'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { countsOf, RANK_COUNTERS, ratingsOfBests } from './rating-sql'

export interface Rise {
	playerId: string
	board: number
	rating: number
	oldRating: number
	oldReachedAt: Date
}

const ENTRY_CHANGES = sql.raw(`(
	select board, country, region, shortfall, -1 as players from former where listed
	union all
	select board, country, region, ${MAX_RATING_STEPS} - rating, 1 from fresh where listed
)`)

/**
 * The one path that writes ratings: brings locked players' ratings, and the counters, into line
 * with their bests, place and status, and gives the ratings that rose. The counters stay locked
 * until the commit, so call it late, and once.
 */
export function writeRatings(tx: Tx, playerIds: readonly string[]): Promise<Rise[]> {
	const theirs = sql`player_id = any(${idList(playerIds)})`
	return tx.rows(sql`
		with former as (select * from ratings where ${theirs}),
		fresh as (
			select player_id, board, rated.rating, rated.best_count, owner.*,
				case when former.rating = rated.rating then former.reached_at else rated.reached_at end
					as reached_at
			from (${ratingsOfBests(theirs)}) as rated
			left join former using (player_id, board)
			cross join lateral (
				select status = 'active' as listed, country, region
				from users join profiles on profiles.player_id = users.id
				where users.id = rated.player_id and status <> 'deleted' limit 1
			) as owner
		), dropped as (
			delete from ratings
			where ${theirs} and (player_id, board) not in (select player_id, board from fresh)
		), written as (
			insert into ratings (player_id, board, rating, best_count, listed, country, region, reached_at)
			(table fresh except
				select player_id, board, rating, best_count, listed, country, region, reached_at from former)
			on conflict (player_id, board) do update
			set (rating, best_count, listed, country, region, reached_at) = (
				excluded.rating, excluded.best_count, excluded.listed, excluded.country,
				excluded.region, excluded.reached_at
			)
		), counted as (${addToCounters(RANK_COUNTERS, countsOf(ENTRY_CHANGES))})
		select player_id as "playerId", board, fresh.rating, former.rating as "oldRating", former.reached_at as "oldReachedAt"
		from fresh join former using (player_id, board) where fresh.rating > former.rating`)
}
