import type { ListQuery, RankingRow } from '@rhythm/core/contract/rankings'
import { foldNameForSearch } from '@rhythm/core/rules/text'
import { and, eq, inArray, like, type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { likeLiteral } from '#platform/database/like'
import { profiles } from '#schema/accounts'
import { friendships } from '#schema/friends'
import { ratings } from '#schema/rankings'
import { boardNumber } from './boards'
import { loadRowsOfPlayers, loadStanding } from './standing'

const MAX_FOUND = 20
/** The trigram index cannot find anything shorter inside a name. */
const MIN_PART_LENGTH = 3

interface Match {
	playerId: string
	searchKey: string
}

function isInCircleOf(db: Db, viewerId: string): SQL {
	const friends = db
		.select({ id: friendships.otherId })
		.from(friendships)
		.where(and(eq(friendships.playerId, viewerId), eq(friendships.status, 'accepted')))
	return inArray(ratings.playerId, sql`(${friends} union all select ${viewerId}::uuid)`)
}

/** The query builder has each call planned afresh, which suits this: the best plan depends on the text. */
async function findMatches(db: Db, isOnList: SQL | undefined, key: string): Promise<Match[]> {
	const namesLike = (pattern: string, ...order: SQL[]): Promise<Match[]> =>
		db
			.select({ playerId: ratings.playerId, searchKey: profiles.searchKey })
			.from(ratings)
			.innerJoin(profiles, eq(profiles.playerId, ratings.playerId))
			.where(and(isOnList, like(profiles.searchKey, pattern)))
			.orderBy(...order)
			.limit(MAX_FOUND)

	const starting = await namesLike(`${likeLiteral(key)}%`, sql`${profiles.searchKey}`)
	if (starting.length === MAX_FOUND || key.length < MIN_PART_LENGTH) return starting
	const holding = await namesLike(`%${likeLiteral(key)}%`)
	const others = holding.filter(({ searchKey }) => !searchKey.startsWith(key))
	return [...starting, ...others].slice(0, MAX_FOUND)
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
	const isOnList = and(
		eq(ratings.board, boardNumber(query)),
		eq(ratings.listed, true),
		country === null ? undefined : eq(ratings.country, country),
		region === null ? undefined : eq(ratings.region, region),
		query.scope === 'friends' ? isInCircleOf(db, viewerId) : undefined,
	)
	const closeness = new Map<string, number>()
	for (const { playerId, searchKey } of await findMatches(db, isOnList, key))
		closeness.set(playerId, Number(searchKey === key) + Number(searchKey.startsWith(key)))

	const rows = await loadRowsOfPlayers(db, viewerId, query, [...closeness.keys()], now)
	const closenessOf = ({ player }: RankingRow): number => closeness.get(player.id) ?? 0
	return rows.sort((a, b) => closenessOf(b) - closenessOf(a) || a.rank - b.rank)
}
