import type { Change, RankChanges } from '@rhythm/core/contract/results'
import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import type { Db } from '#platform/database/db'
import { queryPages } from './ranking-query'

/** A rating in steps, and since when the player has had it, which decides a tie. */
interface Rating {
	steps: number
	reachedAt: Date
}

type RatingChange = Record<keyof Change, Rating | null>

/**
 * The ranks that the player would hold with each rating, on a list of the board for all game types.
 * Null if they are not on that list.
 */
async function changeOn(
	db: Db,
	playerId: string,
	scope: keyof RankChanges,
	{ before, after }: RatingChange,
): Promise<Change | null> {
	const held = [before, after].filter((rating) => rating !== null)
	const requests = held.map(({ steps, reachedAt }) => ({
		viewer: playerId,
		player: playerId,
		board: 0,
		size: 1,
		cursor: {
			shortfall: MAX_RATING_STEPS - steps,
			reachedAt: reachedAt.toISOString(),
			playerId,
		},
	}))
	const pages = await queryPages(db, scope, 'after', requests)

	const ranks: number[] = []
	for (const [index, { rank, rating, total, rows }] of pages.entries()) {
		if (rank === null) return null
		// With that rating they would take the rank of the next player down. If their present row is
		// above that player it is already counted, so the rank is one less.
		const nextRank = rows?.firstRank ?? total + 1
		ranks.push(rating === held[index]?.steps ? rank : nextRank - Number(rank < nextRank))
	}
	return { before: before && (ranks[0] ?? null), after: after && (ranks.at(-1) ?? null) }
}

export async function loadWorldRankChange(
	db: Db,
	playerId: string,
	ratings: RatingChange,
): Promise<Change> {
	return (await changeOn(db, playerId, 'world', ratings)) ?? { before: null, after: null }
}

export async function loadRankChanges(
	db: Db,
	playerId: string,
	ratings: RatingChange,
): Promise<RankChanges | null> {
	const world = await changeOn(db, playerId, 'world', ratings)
	return (
		world && {
			world,
			country: await changeOn(db, playerId, 'country', ratings),
			region: await changeOn(db, playerId, 'region', ratings),
		}
	)
}
