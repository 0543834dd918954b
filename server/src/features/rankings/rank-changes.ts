import type { Change, RankChanges } from '@rhythm/core/contract/results'
import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { mayBeOnLocalLists } from '#visibility/local-lists'
import { LISTS, type PlaceScope, positionOf } from './list-sql'

/** A rating in steps, and since when the player has had it, which decides a tie. */
interface Rating {
	steps: number
	reachedAt: Date
}

type RatingChange = Record<keyof Change, Rating | null>

/**
 * The rank that the player would hold with this rating, on a list of the board for all game types.
 * Undefined if they are not on that list.
 */
async function rankWith(
	db: Db,
	playerId: string,
	scope: PlaceScope,
	{ steps, reachedAt }: Rating,
): Promise<number | undefined> {
	const { members, countAhead } = LISTS[scope]
	const [found] = await db.rows<{ rank: number }>(sql`
		select (
			with ${members}
			select 1 + ${countAhead('held')} - (${sql.raw(`${positionOf('ask')} < ${positionOf('held')}`)})::int
		)::int as rank
		from ratings as ask join profiles using (player_id), lateral (
			select ask.player_id, ${MAX_RATING_STEPS - steps}::int as shortfall,
				case when ask.rating = ${steps} then ask.reached_at else ${reachedAt} end as reached_at
		) as held
		where ask.player_id = ${playerId} and board = 0 and listed
			and (${scope === 'world'} or ${mayBeOnLocalLists()})`)
	return found?.rank
}

async function changeOn(
	db: Db,
	playerId: string,
	scope: PlaceScope,
	ratings: RatingChange,
): Promise<Change | null> {
	const after = ratings.after && (await rankWith(db, playerId, scope, ratings.after))
	const before = ratings.before && (await rankWith(db, playerId, scope, ratings.before))
	return before === undefined || after === undefined ? null : { before, after }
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
