import { listAwards } from '@rhythm/core/contract/awards'
import * as api from '@rhythm/core/contract/plays'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { loadAwards } from '#features/plays/awards'
import { createLeaderboardReader } from '#features/plays/leaderboard'
import { loadPlayerBests } from '#features/plays/player-bests'
import { createPlayRecorder } from '#flows/record-play'
import { requireVisibleProfile } from '#visibility/profiles'
import type { Edge } from './edge/edge'

export function playRoutes(edge: Edge): void {
	const { platform } = edge
	const { db } = platform
	const recordPlay = createPlayRecorder(platform)
	const readLeaderboard = createLeaderboardReader(platform)

	edge.handle(api.submitPlay, async ({ caller, body, reply }) => {
		const { isRepeat } = await recordPlay({ ...caller, ...body })
		reply.code(isRepeat ? 200 : 201)
		return { id: body.id, grade: gradeOf(body.score) }
	})

	edge.handle(api.getLeaderboard, ({ caller, params, query }) => {
		const playerId = caller.kind === 'device' ? null : caller.playerId
		return readLeaderboard({ playerId, isGame: caller.kind !== 'session' }, { params, query })
	})

	edge.handle(api.listPlayerBests, async ({ caller, params, query }) => {
		await requireVisibleProfile(db, caller.playerId, params.id)
		return loadPlayerBests(db, params.id, query)
	})

	edge.handle(listAwards, async ({ caller, params }) => {
		await requireVisibleProfile(db, caller.playerId, params.id)
		return { rows: await loadAwards(db, params.id, caller.playerId) }
	})
}
