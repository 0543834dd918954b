import * as api from '@rhythm/core/contract/players'
import { loadProfileFor } from '#features/friends/profile'
import { findPlayers } from '#features/friends/search'
import { comparePlayers } from '#flows/compare-players'
import type { Edge } from './edge/edge'

export function playerRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock } = platform

	edge.handle(
		api.searchPlayers,
		async ({ caller, query }) => ({
			rows: await findPlayers(db, caller.playerId, query.search),
		}),
		{ perMinute: 240 },
	)

	edge.handle(api.getPlayer, ({ caller, params }) =>
		loadProfileFor(db, caller.playerId, params.id, clock.now()),
	)

	edge.handle(api.comparePlayer, ({ caller, params, query }) =>
		comparePlayers(platform, { playerId: caller.playerId, otherId: params.id }, query),
	)
}
