import type { Scope } from '@rhythm/core/contract/rankings'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import { batched } from '#platform/batch'
import { type Clock, HOUR } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { records } from '#platform/database/records'
import { dayOf, MOVEMENT_DAYS } from './history-days'

/** About 30 MB. */
const MAX_CACHED_RANKS = 200_000

export interface List {
	scope: Scope
	board: number
	country: string | null
	region: string | null
}

/** Null for a player who was not on that list 7 days ago, and among friends. */
export type RankWeekAgo = number | null

type Lookup = List & { playerId: string }

async function lookUp(db: Db, lookups: Lookup[], now: Date): Promise<RankWeekAgo[]> {
	const numbered = lookups.map((lookup, number) => ({ ...lookup, number }))
	const types = { playerId: 'uuid', board: 'int', country: 'text', region: 'text', number: 'int' }
	const found = await db.rows<{ rank: RankWeekAgo }>(sql`
		select (
			select (case
				when wanted.country is null then world_ranks
				when wanted.region is null and country = wanted.country then country_ranks
				when (country, region) = (wanted.country, wanted.region) then region_ranks
			end)[day - (select ${dayOf(now) - MOVEMENT_DAYS}::int) + 1]
			from rank_history where player_id = wanted.player_id and board = wanted.board
		) as rank
		from ${records('wanted', numbered, types)} order by number`)
	return found.map(({ rank }) => rank)
}

/** Gives the ranks in the order of the players. */
export async function loadRanksWeekAgo(
	db: Db,
	lookups: Lookup[],
	now: Date,
): Promise<RankWeekAgo[]> {
	if (lookups.every(({ scope }) => scope === 'friends')) return lookups.map(() => null)
	return lookUp(db, lookups, now)
}

export type ReadRanksWeekAgo = (list: List, playerIds: string[]) => Promise<RankWeekAgo[]>

/**
 * Reading the history for each row would nearly double a page's cost. A rank of a week ago stays the
 * same all day and depends on no setting, so each process remembers those that it has read.
 */
export function cacheRanksWeekAgo(db: Db, clock: Clock): ReadRanksWeekAgo {
	// They expire because a snapshot after a long outage fills in the days that were missed.
	const known = new LRUCache<string, number>({ max: MAX_CACHED_RANKS, ttl: HOUR })
	const load = batched(async (groups: readonly Lookup[][]) => {
		const ranks = await lookUp(db, groups.flat(), clock.now())
		return groups.map((group) => ranks.splice(0, group.length))
	})

	return async (list, playerIds) => {
		if (list.scope === 'friends') return playerIds.map(() => null)
		const prefix = `${dayOf(clock.now())} ${list.board} ${list.country} ${list.region} `
		const ranks = playerIds.map((playerId) => known.get(prefix + playerId))
		const missing = playerIds.filter((_, index) => ranks[index] === undefined)
		const loaded =
			missing.length > 0 ? await load(missing.map((playerId) => ({ ...list, playerId }))) : []
		// The cache cannot hold null, so 0 stands for it.
		missing.forEach((playerId, index) => known.set(prefix + playerId, loaded[index] ?? 0))
		return ranks.map((rank) => (rank ?? loaded.shift()) || null)
	}
}
