import type { Climb, ClimbQuery } from '@rhythm/core/contract/climb'
import type { OwnStanding, RankingRow } from '@rhythm/core/contract/rankings'
import { ratingOfSteps, stepsOfRating } from '@rhythm/core/rules/rating'
import type { Db } from '#platform/database/db'
import { loadPlan } from './climb-plan'
import { loadRowAtRank, loadRowsOfPlayers, loadStanding, toOwnStanding } from './standing'

/** The row of the chosen player or rank, or else of the player one place above the viewer. */
async function findTargetRow(
	db: Db,
	viewerId: string,
	query: ClimbQuery,
	me: OwnStanding,
	now: Date,
): Promise<RankingRow | undefined> {
	const { playerId, rank = (me.rank ?? 1) - 1 } = query
	if (playerId === viewerId) return undefined
	if (playerId) return (await loadRowsOfPlayers(db, viewerId, query, [playerId], now))[0]
	return rank > 0 ? loadRowAtRank(db, viewerId, query, rank, now) : undefined
}

function toTarget({ rank, rating, player }: RankingRow, me: OwnStanding): Climb['target'] {
	const { id, displayName, avatarUrl } = player
	const gap = ratingOfSteps(stepsOfRating(rating) - stepsOfRating(me.rating ?? 0))
	return { rank, rating, gap, player: { id, displayName, avatarUrl } }
}

export async function loadClimb(
	db: Db,
	viewerId: string,
	query: ClimbQuery,
	now: Date,
): Promise<Climb> {
	const standing = await loadStanding(db, viewerId, query, now)
	const me = toOwnStanding(standing)
	const row = await findTargetRow(db, viewerId, query, me, now)
	const target = row ? toTarget(row, me) : null
	const rankToTake = query.rank ?? row?.rank
	const reached = me.rank !== null && rankToTake !== undefined && me.rank <= rankToTake

	const climb = { total: standing.total, me, ahead: me.ahead, target, reached }
	if (!target || reached || me.rank === null) return { ...climb, plan: [], done: [], rows: [] }
	// Matching their rating is not enough, since they reached it first.
	const targetSteps = stepsOfRating(target.rating) + 1
	return { ...climb, ...(await loadPlan(db, viewerId, query, targetSteps, now)) }
}
