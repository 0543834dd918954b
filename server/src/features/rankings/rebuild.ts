import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { type Db, only, type Tx } from '#platform/database/db'
import { type Derived, mendWrongRows } from '#platform/database/reconcile'
import { countsOf, ratingsOfBests } from './rating-sql'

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

function addToCounts(changes: SQL): SQL {
	return sql`
		insert into rank_counts (board, width, place, bucket, players) ${changes}
		on conflict (board, width, place, bucket)
			do update set players = rank_counts.players + excluded.players`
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
	return mendWrongRows(tx, ratings, addToCounts(countsOf(moves)))
}

/** What each wrong counter of a board lacks, in key order. */
function countErrors(board: number): SQL {
	const entries = sql`(
		select board, country, region, shortfall, count(*) as players from ratings
		where listed and board = ${board} group by 1, 2, 3, 4
	)`
	return sql`
		select board, width, place, bucket,
			coalesce(wanted.players, 0) - coalesce(stored.players, 0) as players
		from (${countsOf(entries)}) as wanted
		full join (select * from rank_counts where board = ${board}) as stored
			using (board, width, place, bucket)
		where coalesce(wanted.players, 0) <> coalesce(stored.players, 0)
		order by 1, 2, 3, 4`
}

export async function countWrongCounters(db: Db, board: number): Promise<number> {
	const errors = sql`select count(*)::int from (${countErrors(board)}) as errors`
	return only(await db.rows<{ count: number }>(errors)).count
}

/**
 * A play changes a rating and its counters together, so it leaves each counter's error as it was.
 * Adding the errors is therefore right without stopping play, as long as it happens only once.
 */
export async function mendCounters(tx: Tx, board: number): Promise<number> {
	await tx.rows(sql`select pg_advisory_xact_lock(hashtext('mend counters'))`)
	const mended = sql`
		with mended as (${addToCounts(countErrors(board))} returning 1) select count(*)::int from mended`
	return only(await tx.rows<{ count: number }>(mended)).count
}
