import * as api from '@rhythm/core/contract/friends'
import { liftBlock, loadBlocked, requireNoBlock } from '#features/friends/blocks'
import { createFriendListReader } from '#features/friends/friend-list'
import {
	acceptRequest,
	endFriendship,
	endRequest,
	notAvailable,
	requestGone,
	sendRequest,
	setFavourite,
} from '#features/friends/friendships'
import { loadOwnBest } from '#features/friends/own-best'
import { keepPushToken } from '#features/friends/push-tokens'
import { block, changeRelationship } from '#flows/change-relationship'
import { lockSession } from '#flows/lock-session'
import { notFound } from '#platform/refusal'
import type { Edge } from './edge/edge'

const QUOTAS = { maxPending: 200, maxBlocks: 2000 }
const NO_QUOTAS = { maxPending: Infinity, maxBlocks: Infinity }

export function friendRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact, settings } = platform
	const { maxPending, maxBlocks } = settings.FLOOD_LIMITS === 'off' ? NO_QUOTAS : QUOTAS

	const listOf = createFriendListReader(platform)
	edge.handle(api.listFriends, ({ caller }) => listOf(caller.playerId))

	edge.handle(
		api.requestFriend,
		({ caller, body }) =>
			changeRelationship(platform, caller, body.playerId, async (tx, pair, other) => {
				if (other !== 'active') throw notAvailable()
				await requireNoBlock(tx, pair)
				return { state: await sendRequest(tx, pair, { now: clock.now(), maxPending }) }
			}),
		{ perMinute: 30 },
	)

	edge.handle(api.acceptFriend, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, async (tx, pair, other) => {
			if (other !== 'active') throw requestGone()
			await acceptRequest(tx, pair)
			return { state: 'friend' as const }
		}),
	)

	edge.handle(api.declineFriend, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, async (tx, pair) => ({
			state: await endRequest(tx, pair, 'incoming'),
		})),
	)

	edge.handle(api.cancelRequest, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, async (tx, pair) => ({
			state: await endRequest(tx, pair, 'outgoing'),
		})),
	)

	edge.handle(api.removeFriend, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, endFriendship),
	)

	edge.handle(api.updateFriend, ({ caller, params, body }) =>
		changeRelationship(platform, caller, params.playerId, (tx, pair) =>
			setFavourite(tx, pair, body.favourite),
		),
	)

	edge.handle(api.getOwnBest, async ({ caller, params }) => ({
		score: await loadOwnBest(db, caller.playerId, params.chartId),
	}))

	edge.handle(api.blockPlayer, ({ caller, body }) =>
		changeRelationship(platform, caller, body.playerId, (tx, pair, other) => {
			if (other === 'deleted') throw notFound('player')
			return block(tx, pair, { now: clock.now(), maxBlocks })
		}),
	)

	edge.handle(api.unblockPlayer, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, liftBlock),
	)

	edge.handle(api.listBlocks, async ({ caller }) => ({
		rows: await loadBlocked(db, caller.playerId),
	}))

	edge.handle(api.registerPushToken, ({ caller, body }) =>
		transact(async (tx) => {
			await lockSession(tx, caller)
			await keepPushToken(tx, caller.sessionId, body.token)
		}),
	)
}
