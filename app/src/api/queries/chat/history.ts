import { getConversation, listMessages, type Message } from '@rhythm/core/contract/chat'
import type { Answer } from '@rhythm/core/contract/route'
import type { InfiniteData } from '@tanstack/react-query'
import { queryClient } from '@/api/query-client'
import { keyOf, refreshMatching } from '@/api/route-hooks'

type History = InfiniteData<Answer<typeof listMessages>>

/** Rises when messages may have left a chat, so that one kept aside is not put back. */
let changes = 0

function withMessage(history: History, message: Message): History {
	const [newest, ...older] = history.pages
	const known = history.pages.some(({ rows }) => rows.some(({ id }) => id === message.id))
	if (!newest || known) return history
	const rows = [message, ...newest.rows].sort((a, b) => b.seq - a.seq)
	return { ...history, pages: [{ ...newest, rows }, ...older] }
}

/** Puts a message from the socket into its chat's loaded pages. */
export function addToHistory(message: Message): void {
	const queryKey = keyOf(listMessages, { params: { id: message.conversationId } })
	const query = queryClient.getQueryCache().find({ queryKey, exact: false })
	if (!query) return
	const { fetchStatus, isInvalidated } = query.state
	if (fetchStatus !== 'idle') {
		// The fetch may have been read before this message, and its answer replaces every page.
		const changesBefore = changes
		query.promise?.then(
			() => changes === changesBefore && addToHistory(message),
			() => undefined,
		)
	} else if (isInvalidated || !query.isActive()) {
		// These pages may lack earlier messages, and adding one would mark them as fresh.
		void refreshMatching(queryKey)
	} else {
		queryClient.setQueryData<History>(
			query.queryKey,
			(history) => history && withMessage(history, message),
		)
	}
}

/** What is not on screen is dropped, so that a hidden message does not open later from the cache. */
export function reloadChat(id: string): void {
	changes++
	for (const route of [getConversation, listMessages]) {
		const queryKey = keyOf(route, { params: { id } })
		queryClient.removeQueries({ queryKey, type: 'inactive' })
		void refreshMatching(queryKey)
	}
}
