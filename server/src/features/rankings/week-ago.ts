import type { Scope } from '@rhythm/core/contract/rankings'
import { sql } from 'drizzle-orm'
import { batched } from '#platform/batch'
import { type Clock, HOUR } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { dayOf, MOVEMENT_DAYS } from './history-days'

/** About 25 MB. */
const MAX_CACHED_RANKS = 250_000

export interface List {
	scope: Scope
	board: number
	country: string | null
	region: string | null
}

export interface PlayersOnList extends List {
	playerIds: string[]
}

/** Null for a player who was not on that list 7 days ago, and among friends. */
export type RankWeekAgo = number | null

/** Gives the ranks in the order of the lists and of their players. */
export async function loadRanksWeekAgo(
	db: Db,
	lists: readonly PlayersOnList[],
	now: Date,
): Promise<RankWeekAgo[][]> {
	const found = await db.rows<{ ranks: RankWeekAgo[] }>(sql`
		select to_json(array(
			select (
				select (case
					when scope = 'world' then world_ranks
					when scope = 'country' and country = list.country then country_ranks
					when scope = 'region' and country = list.country and region = list.region then region_ranks
				end)[day - (select ${dayOf(now) - MOVEMENT_DAYS}::int) + 1]
				from rank_history where player_id = player.id and board = list.board
			)
			from unnest("playerIds") with ordinality as player (id, number) order by number
		)) as ranks
		from rows from (json_to_recordset(${JSON.stringify(lists)}::text::json) as (
			scope text, board smallint, country text, region text, "playerIds" uuid[]
		)) with ordinality as list
		order by ordinality`)
	return found.map(({ ranks }) => ranks)
}

/**
 * Reading the history for each row costs as much as the rest of a page. A rank of a week ago stays the
 * same all day, so each process remembers those that it has read. It forgets them all when it is full,
 * and on the hour, since a snapshot after a long outage fills in days that were missed.
 */
export class WeekAgoRanks {
	private readonly lists = new Map<string, Map<string, RankWeekAgo>>()
	private size = 0
	private hour = 0
	private readonly load: (wanted: PlayersOnList) => Promise<RankWeekAgo[]>

	constructor(
		db: Db,
		private readonly clock: Clock,
	) {
		this.load = batched((lists) => loadRanksWeekAgo(db, lists, clock.now()))
	}

	async of(list: List, playerIds: string[]): Promise<RankWeekAgo[]> {
		if (list.scope === 'friends') return playerIds.map(() => null)
		const known = this.knownOn(list)
		const missing = playerIds.filter((playerId) => !known.has(playerId))
		if (missing.length > 0) {
			this.size += missing.length
			const loaded = await this.load({ ...list, playerIds: missing })
			missing.forEach((playerId, index) => known.set(playerId, loaded[index] ?? null))
		}
		return playerIds.map((playerId) => known.get(playerId) ?? null)
	}

	private knownOn({ board, country, region }: List): Map<string, RankWeekAgo> {
		const hour = Math.floor(this.clock.now().getTime() / HOUR)
		if (hour !== this.hour || this.size > MAX_CACHED_RANKS) {
			this.lists.clear()
			this.size = 0
			this.hour = hour
		}
		const key = `${board} ${country} ${region}`
		const known = this.lists.get(key) ?? new Map<string, RankWeekAgo>()
		this.lists.set(key, known)
		return known
	}
}
