import type { ListQuery, RankingRow } from '@rhythm/core/contract/rankings'
import { foldNameForSearch } from '@rhythm/core/rules/text'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { likeLiteral } from '#platform/database/like'
import { boardNumber } from './boards'
import { LISTS, ORDER } from './list-sql'
import { type Entry, entryOfFound, toRankingRow } from './rows'
import { loadStanding } from './standing'

const MAX_FOUND = 20
/** The trigram index cannot find anything shorter inside a name. */
const MIN_PART_LENGTH = 3

function namesLike(pattern: string, order?: SQL): SQL {
	return sql`(
		select members.*, search_key from members join profiles using (player_id)
		where search_key like ${pattern} ${order} limit ${MAX_FOUND}
	)`
}

/** The exact name comes first, then names that start with the text, then those that hold it. */
export async function searchList(
	db: Db,
	viewerId: string,
	query: ListQuery & { name: string },
	now: Date,
): Promise<RankingRow[]> {
	const { country, region } = await loadStanding(db, viewerId, query, now)
	const key = foldNameForSearch(query.name)
	if (!key) return []
	const literal = likeLiteral(key)
	const { members, countAhead } = LISTS[query.scope]

	// The query builder has each call planned afresh, and the best plan depends on the text.
	const found = await db.select({ entry: sql<Entry>`entry`, rank: sql<number>`rank` }).from(sql`
		(
			select ${viewerId}::uuid as viewer, ${boardNumber(query)}::smallint as board,
				${country}::text as country, ${region}::text as region
		) as ask, lateral (
			with ${members}, found as (
				select * from (
					${namesLike(`${literal}%`, sql`order by search_key`)}
					${key.length >= MIN_PART_LENGTH ? sql`union ${namesLike(`%${literal}%`)}` : undefined}
				) as matches
				order by search_key <> ${key}, not starts_with(search_key, ${key}), ${sql.raw(ORDER)}
				limit ${MAX_FOUND}
			)
			select to_json(entry) as entry, ${countAhead('found')}::int + 1 as rank
			from found, lateral (${entryOfFound(query.scope, now)}) as entry
			order by search_key <> ${key}, not starts_with(search_key, ${key}), rank
		) as answer`)
	return found.map(({ entry, rank }) => toRankingRow(entry, rank))
}
