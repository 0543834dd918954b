import * as api from '@rhythm/core/contract/rankings'
import { loadBreakdown } from '#features/rankings/breakdown'
import { countPlayersByPlace } from '#features/rankings/places'
import { loadPlayerRanks } from '#features/rankings/player-ranks'
import { createRankingReader } from '#features/rankings/ranking-reader'
import { searchList } from '#features/rankings/search'
import { requireVisibleProfile } from '#visibility/profiles'
import type { Edge } from './edge/edge'

export async function rankingRoutes(edge: Edge): Promise<void> {
	const { db, clock } = edge.platform
	const readRanking = await createRankingReader(edge.platform)

	edge.handle(api.getRankings, ({ caller, query }) => readRanking(caller.playerId, query))

	edge.handle(api.listRankingPlaces, async ({ query }) => ({
		rows: await countPlayersByPlace(db, query),
	}))

	edge.handle(api.searchRankings, async ({ caller, query }) => ({
		rows: await searchList(db, caller.playerId, query, clock.now()),
	}))

	edge.handle(api.getPlayerRanks, async ({ caller, params }) => {
		await requireVisibleProfile(db, caller.playerId, params.id)
		return { rows: await loadPlayerRanks(db, params.id, clock.now()) }
	})

	edge.handle(api.getRatingBreakdown, async ({ caller, params, query }) => {
		await requireVisibleProfile(db, caller.playerId, params.id)
		return loadBreakdown(db, params.id, query)
	})
}
