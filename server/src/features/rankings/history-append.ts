import { HISTORY_DAYS } from '@rhythm/core/contract/rank-history'
import { type SQL, sql } from 'drizzle-orm'
import { list, type Tx } from '#platform/database/db'
import { daysKept, type Ranks, RECENT_DAYS } from './history-days'

export interface DayEntry {
	playerId: string
	country: string
	region: string
	rating: number
	ranks: Ranks
}

export interface SnapshotDays {
	day: number
	/** Of the snapshot before, if there was one. */
	previousDay: number | null
}

/** Puts one day in front of each player's history on a board. */
export async function appendDay(
	tx: Tx,
	board: number,
	entries: readonly DayEntry[],
	{ day, previousDay }: SnapshotDays,
): Promise<void> {
	// A day with no snapshot repeats the one before. A player whom a snapshot left out was unranked.
	const extended = (name: string, length: number): SQL => {
		const column = sql.raw(name)
		return sql`(
			excluded.${column}
			|| array_fill(
				case when kept.day = ${previousDay} then kept.${column}[1] end,
				array[least(excluded.day - kept.day - 1, ${HISTORY_DAYS})]
			)
			|| kept.${column}
		)[1:${length}]`
	}
	const atPeak = (column: string): SQL =>
		sql.raw(`${column} = case when excluded.peak_rank < kept.peak_rank
			then excluded.${column} else kept.${column} end`)
	const each = (read: (entry: DayEntry) => string | number): unknown => list(entries.map(read))

	await tx.rows(sql`
		insert into rank_history as kept (player_id, board, day, country, region,
			world_ranks, country_ranks, region_ranks, ratings, peak_rank, peak_rating, peak_day)
		select player_id, ${board}, ${day}, country, region,
			array[in_world], array[in_country], array[in_region], array[rating], in_world, rating, ${day}
		from unnest(
			${each((entry) => entry.playerId)}::uuid[],
			${each((entry) => entry.country)}::text[],
			${each((entry) => entry.region)}::text[],
			${each((entry) => entry.rating)}::int[],
			${each((entry) => entry.ranks.world)}::int[],
			${each((entry) => entry.ranks.country)}::int[],
			${each((entry) => entry.ranks.region)}::int[]
		) as taken (player_id, country, region, rating, in_world, in_country, in_region)
		where exists (select from profiles where profiles.player_id = taken.player_id)
		on conflict (player_id, board) do update set
			day = excluded.day, country = excluded.country, region = excluded.region,
			world_ranks = ${extended('world_ranks', daysKept(board))},
			ratings = ${extended('ratings', daysKept(board))},
			country_ranks = case when kept.country = excluded.country
				then ${extended('country_ranks', RECENT_DAYS)} else excluded.country_ranks end,
			region_ranks = case when (kept.country, kept.region) = (excluded.country, excluded.region)
				then ${extended('region_ranks', RECENT_DAYS)} else excluded.region_ranks end,
			${atPeak('peak_rank')}, ${atPeak('peak_rating')}, ${atPeak('peak_day')}`)
}
