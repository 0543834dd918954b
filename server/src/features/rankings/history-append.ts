import { HISTORY_DAYS } from '@rhythm/core/contract/rank-history'
import { type SQL, sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { type Place, RECENT_DAYS } from './history-days'

/** One more than a reader sees, since their first day may begin on the day before in UTC. */
export const WORLD_DAYS = HISTORY_DAYS + 1

export interface DayEntry extends Place {
	playerId: string
	rating: number
	worldRank: number
	countryRank: number | null
	regionRank: number | null
}

const ENTRY_TYPES: Record<keyof DayEntry, string> = {
	playerId: 'uuid',
	country: 'text',
	region: 'text',
	rating: 'int',
	worldRank: 'int',
	countryRank: 'int',
	regionRank: 'int',
}

export interface SnapshotDays {
	day: number
	/** The day of the previous snapshot, if there was one. */
	previousDay: number | null
}

/** Puts one day in front of each player's history on a board. */
export async function appendDay(
	tx: Tx,
	board: number,
	entries: readonly DayEntry[],
	{ day, previousDay }: SnapshotDays,
): Promise<void> {
	/**
	 * The new day, then the days that were skipped, then those already kept. A skipped day repeats the
	 * previous snapshot, or is null if the player was not in that one. Days that are kept but are not
	 * before the new one were written while the clock ran ahead, and are dropped.
	 */
	function extended(name: string, length: number): SQL {
		const column = sql.raw(name)
		return sql`(
			excluded.${column}
			|| array_fill(
				case when kept.day = ${previousDay} then kept.${column}[1] end,
				array[greatest(0, least(excluded.day - kept.day - 1, ${length}))]
			)
			|| kept.${column}[greatest(1, kept.day - excluded.day + 2):]
		)[1:${length}]`
	}
	const isNewPeak = sql.raw('excluded.peak_rank < kept.peak_rank')

	await tx.rows(sql`
		insert into rank_history as kept (player_id, board, day, country, region,
			world_ranks, country_ranks, region_ranks, ratings, peak_rank, peak_rating, peak_day)
		select player_id, ${board}, ${day}, country, region, array[world_rank], array[country_rank],
			array[region_rank], array[rating], world_rank, rating, ${day}
		from ${records('taken', entries, ENTRY_TYPES)}
		where (select true from profiles where profiles.player_id = taken.player_id)
		on conflict (player_id, board) do update set
			day = excluded.day, country = excluded.country, region = excluded.region,
			world_ranks = ${extended('world_ranks', WORLD_DAYS)},
			ratings = ${extended('ratings', WORLD_DAYS)},
			country_ranks = case when kept.country = excluded.country
				then ${extended('country_ranks', RECENT_DAYS)} else excluded.country_ranks end,
			region_ranks = case when (kept.country, kept.region) = (excluded.country, excluded.region)
				then ${extended('region_ranks', RECENT_DAYS)} else excluded.region_ranks end,
			peak_rank = least(kept.peak_rank, excluded.peak_rank),
			peak_rating = case when ${isNewPeak} then excluded.peak_rating else kept.peak_rating end,
			peak_day = case when ${isNewPeak} then excluded.day else least(kept.peak_day, excluded.day) end`)
}
