import type { BoardRanks } from '@rhythm/core/contract/rankings'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { boardAt } from './boards'
import { rankWeekAgo } from './history-movement'
import { LISTS, type PlaceScope } from './list-sql'

function placingIn(scope: PlaceScope, now: Date): SQL {
	const { members, countAhead, total } = LISTS[scope]
	return sql`(
		with ${members} select json_build_object('rank', rank, 'total', ${total}, 'movement', ${rankWeekAgo(scope, 'ask', now)} - rank)
		from (select ${countAhead('ask')} + 1 as rank offset 0) as counted
	)`
}

export async function loadPlayerRanks(db: Db, playerId: string, now: Date): Promise<BoardRanks[]> {
	const rows = await db.rows<
		Pick<BoardRanks, PlaceScope> & { board: number; rating: number }
	>(sql`
		select board, rating, ${placingIn('world', now)} as world, ${placingIn('country', now)} as country,
			${placingIn('region', now)} as region
		from ratings as ask where player_id = ${playerId} and listed order by board`)
	return rows.map(({ board, rating, ...placings }) => ({
		...boardAt(board),
		rating: ratingOfSteps(rating),
		...placings,
	}))
}
