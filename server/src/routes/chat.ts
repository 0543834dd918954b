import * as api from '@rhythm/core/contract/chat'
import { lockCaller } from '#features/accounts/lock'
import { countUnread, loadConversation, loadConversations } from '#features/chat/conversations'
import { conversationChanged, messageRead, messageSent } from '#features/chat/events'
import { leaveGroup } from '#features/chat/membership'
import { loadMessages, markRead, storeMessage } from '#features/chat/messages'
import {
	tellChanges,
	tellMessages,
	tellOfBlocks,
	tellOfPlayers,
	tellReads,
} from '#features/chat/tell-members'
import { blockChanged } from '#features/friends/events'
import { cardChanged } from '#features/presence/events'
import { startConversation } from '#flows/start-conversation'
import type { EventKind } from '#platform/event-bus'
import type { Edge } from './edge/edge'

export function chatRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact, bus } = platform

	edge.handle(
		api.startConversation,
		async ({ caller, body }) => ({
			id: await startConversation(platform, caller.playerId, body.memberIds),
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
			await leaveGroup(tx, { playerId, conversationId: params.id })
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

	// In turn, or a message read from the database just before it was hidden could arrive just after.
	let turn: Promise<unknown> = Promise.resolve()
	function relay<Event>(kind: EventKind<Event>, tell: (events: Event[]) => Promise<void>): void {
		bus.on(kind, (events) => {
			const told = turn.then(() => tell(events))
			turn = Promise.allSettled([told])
			return told
		})
	}
	relay(messageSent, (sent) =>
		tellMessages(
			platform,
			sent.map(({ messageId }) => messageId),
		),
	)
	relay(conversationChanged, (changes) => tellChanges(platform, changes))
	relay(blockChanged, (sightings) => tellOfBlocks(platform, sightings))
	bus.on(messageRead, (marks) => tellReads(platform, marks))
	bus.on(cardChanged, (changes) =>
		tellOfPlayers(
			platform,
			changes.map(({ playerId }) => playerId),
		),
	)
}
