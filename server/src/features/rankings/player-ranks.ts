import type { BoardRanks, Placing } from '@rhythm/core/contract/rankings'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { and, eq } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { ratings } from '#schema/rankings'
import { boardAt } from './boards'
import { queryStandings } from './ranking-query'
import { movementOf } from './rows'
import { loadRanksWeekAgo } from './week-ago'

/** One for each board, with null where the player is not on the list. */
async function loadPlacings(
	db: Db,
	playerId: string,
	scope: 'world' | 'country' | 'region',
	boards: number[],
	now: Date,
): Promise<(Placing | null)[]> {
	const requests = boards.map((board) => ({ viewer: playerId, player: playerId, board }))
	const standings = await queryStandings(db, scope, requests)
	const { country = null, region = null } = standings[0] ?? {}
	const lists = boards.map((board) => ({ scope, board, country, region, playerIds: [playerId] }))
	const ranksWeekAgo = (await loadRanksWeekAgo(db, lists, now)).flat()
	return standings.map(({ rank, total }, index) =>
		rank ? { rank, total, movement: movementOf(ranksWeekAgo[index] ?? null, rank) } : null,
	)
}

export async function loadPlayerRanks(db: Db, playerId: string, now: Date): Promise<BoardRanks[]> {
	const rated = await db
		.select({ board: ratings.board, rating: ratings.rating })
		.from(ratings)
		.where(and(eq(ratings.playerId, playerId), eq(ratings.listed, true)))
		.orderBy(ratings.board)
	if (rated.length === 0) return []
	const boards = rated.map(({ board }) => board)
	const [inWorld, inCountry, inRegion] = await Promise.all([
		loadPlacings(db, playerId, 'world', boards, now),
		loadPlacings(db, playerId, 'country', boards, now),
		loadPlacings(db, playerId, 'region', boards, now),
	])
	return rated.flatMap(({ board, rating }, index) => {
		const world = inWorld[index]
		if (!world) return []
		const [country, region] = [inCountry[index] ?? null, inRegion[index] ?? null]
		return { ...boardAt(board), rating: ratingOfSteps(rating), world, country, region }
	})
}
