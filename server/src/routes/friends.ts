import * as api from '@rhythm/core/contract/friends'
import { addBlock, liftBlock, loadBlocked, requireNoBlock } from '#features/friends/blocks'
import { FriendLists } from '#features/friends/friend-list'
import {
	acceptRequest,
	endFriendship,
	notAvailable,
	sendRequest,
	setFavourite,
	statusOf,
} from '#features/friends/friendships'
import { keepPushToken } from '#features/friends/push-tokens'
import { changeRelationship } from '#flows/change-relationship'
import { lockSession } from '#flows/lock-session'
import { batched } from '#platform/batch'
import { notFound } from '#platform/refusal'
import type { Edge } from './edge/edge'

const QUOTAS = { maxPending: 200, maxBlocks: 2000 }
const NO_QUOTAS = { maxPending: Infinity, maxBlocks: Infinity }

export function friendRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact, settings } = platform
	const { maxPending, maxBlocks } = settings.FLOOD_LIMITS === 'off' ? NO_QUOTAS : QUOTAS

	const lists = new FriendLists(db)
	const listOf = batched((viewerIds: readonly string[]) => lists.load(viewerIds, clock.now()))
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
			if (other !== 'active') throw notFound('friend request')
			await acceptRequest(tx, pair)
			return { state: 'friend' as const }
		}),
	)

	edge.handle(api.declineFriend, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, async (tx, pair) => {
			if ((await statusOf(tx, pair)) === 'incoming') await endFriendship(tx, pair)
		}),
	)

	edge.handle(api.removeFriend, ({ caller, params }) =>
		changeRelationship(platform, caller, params.playerId, endFriendship),
	)

	edge.handle(api.updateFriend, ({ caller, params, body }) =>
		changeRelationship(platform, caller, params.playerId, (tx, pair) =>
			setFavourite(tx, pair, body.favourite),
		),
	)

	edge.handle(api.blockPlayer, ({ caller, body }) =>
		changeRelationship(platform, caller, body.playerId, (tx, pair, other) => {
			if (other === 'deleted') throw notFound('player')
			return addBlock(tx, pair, { now: clock.now(), maxBlocks })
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
