import { getConversation, getUnread, listConversations } from '@rhythm/core/contract/chat'
import type { Route } from '@rhythm/core/contract/route'
import { receiveRefusal, sendWaiting, settle } from '@/api/mutations/chat/outbox'
import { addToHistory, reloadChat } from '@/api/queries/chat/history'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'
import { useMyId } from '@/stores/session'

const GATHER_MS = 300
const due = new Set<Route>()

/** A busy group makes many frames a second. They share one fetch. */
function refreshSoon(...routes: Route[]): void {
	if (due.size === 0) {
		setTimeout(() => {
			void refresh(...due)
			due.clear()
		}, GATHER_MS)
	}
	for (const route of routes) due.add(route)
}

export function useChatLive(): void {
	const myId = useMyId()

	useFrame('socket.opened', sendWaiting)
	useFrame('resync', sendWaiting)
	useFrame('error', receiveRefusal)

	useFrame('message.new', ({ message, clientId }) => {
		addToHistory(message)
		if (clientId !== undefined) settle(clientId)
		refreshSoon(listConversations)
		if (message.senderId !== myId) refreshSoon(getUnread)
	})

	useFrame('message.read', ({ playerId }) =>
		playerId === myId
			? refreshSoon(listConversations, getUnread)
			: refreshSoon(getConversation),
	)

	useFrame('conversation.changed', ({ conversationId }) => {
		reloadChat(conversationId)
		refreshSoon(listConversations, getUnread)
	})
}
