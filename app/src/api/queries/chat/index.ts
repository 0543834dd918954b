import {
	getConversation,
	getUnread,
	listConversations,
	listMessages,
	type Conversation,
	type ListedConversation,
	type Message,
} from '@rhythm/core/contract/chat'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { KEPT_LIVE, usePagedQuery, useRouteQuery } from '@/api/route-hooks'

export function useConversations(): UseInfiniteQueryResult<ListedConversation[]> {
	return usePagedQuery(listConversations, { query: {} })
}

export function useUnreadCount(): number {
	return useRouteQuery(getUnread, {}, KEPT_LIVE).data?.unread ?? 0
}

export function useConversation(id: string): UseQueryResult<Conversation> {
	return useRouteQuery(getConversation, { params: { id } })
}

/**
 * Newest first. Each fetch starts from the newest page and follows its cursors, so however many
 * messages a dropped socket missed, what is loaded has no gap and the rest are a scroll away.
 */
export function useMessages(id: string): UseInfiniteQueryResult<Message[]> {
	return usePagedQuery(listMessages, { params: { id }, query: {} })
}
