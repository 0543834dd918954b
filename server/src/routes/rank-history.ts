import * as api from '@rhythm/core/contract/rank-history'
import { loadRankHistory } from '#features/rankings/history'
import { requireVisibleProfile } from '#visibility/profiles'
import type { Edge } from './edge/edge'

export function rankHistoryRoutes(edge: Edge): void {
	const { db, clock } = edge.platform

	edge.handle(api.getRankHistory, async ({ caller, params, query }) => {
		await requireVisibleProfile(db, caller.playerId, params.id)
		return loadRankHistory(db, params.id, query, clock.now())
	})
}
