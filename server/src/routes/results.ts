import * as api from '@rhythm/core/contract/results'
import { loadOwnPlays } from '#features/results/own-plays'
import { loadPlaySessions } from '#features/results/play-sessions'
import { showNowPlaying, showPlay, showPlaySession } from '#flows/show-results'
import type { Edge } from './edge/edge'

export function resultRoutes(edge: Edge): void {
	const { platform } = edge
	const { db } = platform

	edge.handle(api.getPlay, ({ caller, params }) => showPlay(db, caller.playerId, params.id))

	edge.handle(api.listOwnPlays, ({ caller, query }) => loadOwnPlays(db, caller.playerId, query))

	edge.handle(api.listPlaySessions, ({ caller, query }) =>
		loadPlaySessions(db, caller.playerId, query),
	)

	edge.handle(api.getPlaySession, ({ caller, params }) =>
		showPlaySession(platform, caller.playerId, params.id),
	)

	edge.handle(api.getNowPlaying, async ({ caller }) => ({
		playing: await showNowPlaying(platform, caller.playerId),
	}))
}
