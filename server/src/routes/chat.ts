import * as api from '@rhythm/core/contract/chat'
import { lockCaller } from '#features/accounts/lock'
import { countUnread, loadConversation, loadConversations } from '#features/chat/conversations'
import { leaveGroup } from '#features/chat/membership'
import { loadMessages, markRead, storeMessage } from '#features/chat/messages'
import { startConversation } from '#flows/start-conversation'
import type { Edge } from './edge/edge'

export function chatRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact } = platform

	edge.handle(
		api.startConversation,
		async ({ caller, body }) => ({
			id: await startConversation(platform, caller.playerId, body),
		}),
		{ perMinute: 30 },
	)

	edge.handle(api.listConversations, ({ caller, query }) =>
		loadConversations(db, caller.playerId, query),
	)

	edge.handle(api.getUnread, ({ caller }) => countUnread(db, caller.playerId))

	edge.handle(api.getConversation, ({ caller: { playerId }, params }) =>
		loadConversation(db, { playerId, conversationId: params.id }),
	)

	edge.handle(api.listMessages, ({ caller: { playerId }, params, query }) =>
		loadMessages(db, { playerId, conversationId: params.id }, query),
	)

	edge.handle(api.leaveGroup, ({ caller: { playerId }, params }) =>
		transact(async (tx) => {
			await lockCaller(tx, playerId)
			await leaveGroup(tx, { playerId, conversationId: params.id }, clock)
		}),
	)

	edge.onFrame('message.send', async (connection, frame) => {
		const { playerId } = connection
		const repeated = await transact(async (tx) => {
			await lockCaller(tx, playerId)
			return storeMessage(tx, { ...frame, playerId }, clock)
		})
		if (repeated) {
			connection.send({ type: 'message.new', message: repeated, clientId: frame.clientId })
		}
	})

	edge.onFrame('message.read', ({ playerId }, { conversationId, messageId }) =>
		transact((tx) => markRead(tx, { playerId, conversationId }, messageId)),
	)
}
