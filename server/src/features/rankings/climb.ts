import type { Climb, ClimbQuery } from '@rhythm/core/contract/climb'
import type { OwnStanding, RankingRow } from '@rhythm/core/contract/rankings'
import { ratingOfSteps, stepsOfRating } from '@rhythm/core/rules/rating'
import type { Db } from '#platform/database/db'
import { loadPlan } from './climb-plan'
import { findTargetRow } from './climb-target'
import { loadStanding, toOwnStanding } from './standing'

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
	const row = await findTargetRow(db, viewerId, query, standing, now)
	const target = row ? toTarget(row, me) : null
	const rankToTake = query.rank ?? row?.rank
	const reached = me.rank !== null && rankToTake !== undefined && me.rank <= rankToTake

	const climb = { total: standing.total, me, ahead: me.ahead, target, reached }
	if (!target || reached || me.rank === null) return { ...climb, plan: [], done: [], rows: [] }
	// Matching their rating is not enough, since they reached it first.
	const targetSteps = stepsOfRating(target.rating) + 1
	return { ...climb, ...(await loadPlan(db, viewerId, query, targetSteps, now)) }
}
