import * as api from '@rhythm/core/contract/game-sign-in'
import { signInUri } from '@rhythm/core/rules/sign-in-code'
import { createCode } from '#features/game-sign-in/codes'
import { createDevice, markDeviceHeard } from '#features/game-sign-in/devices'
import { endOwnGameSession, revokeOwnGameSession } from '#features/game-sign-in/end-game-sessions'
import { loadGameSessions } from '#features/game-sign-in/game-sessions'
import {
	claimCode,
	decideCode,
	lookUpCode,
	recordHeartbeat,
	withdrawApproval,
} from '#flows/game-sign-in'
import { Refusal } from '#platform/refusal'
import type { Edge } from './edge/edge'

export function gameSignInRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact } = platform

	edge.handle(
		api.registerDevice,
		({ caller, body }) => {
			if (body.locationType === 'arcade' && caller.kind !== 'operator') {
				throw new Refusal(
					403,
					'forbidden',
					'Only the operator can register an arcade device.',
				)
			}
			return createDevice(db, { ...body, createdAt: clock.now() })
		},
		{ perMinute: 60 },
	)

	edge.handle(
		api.createSignInCode,
		async ({ caller }) => {
			const created = await createCode(db, caller.deviceId, clock.now())
			if (!caller.arcadeId) await markDeviceHeard(db, caller.deviceId, clock.now())
			return { ...created, uri: signInUri(created.code) }
		},
		{ perMinute: 60 },
	)

	edge.handle(api.getSignInCode, ({ caller, params }) =>
		lookUpCode(platform, caller.playerId, params.code),
	)

	edge.handle(api.approveSignInCode, ({ caller, params }) =>
		decideCode(platform, caller, params.code, 'approved'),
	)

	edge.handle(api.denySignInCode, ({ caller, params }) =>
		decideCode(platform, caller, params.code, 'denied'),
	)

	edge.handle(api.withdrawApproval, ({ caller, params }) =>
		withdrawApproval(platform, caller.playerId, params.code),
	)

	edge.handle(api.claimSignInCode, async ({ caller, params, reply }) => {
		const outcome = await claimCode(platform, caller, params.code)
		if (outcome !== 'pending') return outcome
		reply.code(202)
		return { status: outcome }
	})

	edge.handle(api.sendHeartbeat, async ({ caller, body }) => {
		if (caller.kind === 'play') await recordHeartbeat(platform, caller, body?.chartId ?? null)
		if (caller.arcadeId) await markDeviceHeard(db, caller.deviceId, clock.now())
	})

	edge.handle(api.signOutOfGame, async ({ caller }) => {
		await transact((tx) =>
			endOwnGameSession(tx, caller.playerId, caller.gameSessionId, clock.now()),
		)
	})

	edge.handle(api.listGameSessions, async ({ caller }) => ({
		rows: await loadGameSessions(db, caller.playerId, clock.now()),
	}))

	edge.handle(api.endGameSession, ({ caller, params }) =>
		transact((tx) => endOwnGameSession(tx, caller.playerId, params.id, clock.now())),
	)

	edge.handle(api.revokeGameSession, ({ caller, params }) =>
		transact((tx) => revokeOwnGameSession(tx, caller.playerId, params.id)),
	)
}
