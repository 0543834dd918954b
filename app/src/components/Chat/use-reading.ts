import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useDebounced } from '@/hooks/use-debounced'
import { sendFrame, useFrame } from '@/services/socket'

let chatOnScreen: string | undefined

export function isOnScreen(conversationId: string): boolean {
	return chatOnScreen === conversationId
}

function markRead(conversationId: string, messageId: string | undefined): void {
	if (messageId) sendFrame({ type: 'message.read', conversationId, messageId })
}

/** While the chat is in front, marks the newest message that was on screen as read, and keeps its alerts quiet. */
export function useReading(conversationId: string, seenId: string | undefined): void {
	const focused = useIsFocused()
	// One frame for a burst of messages.
	const settledId = useDebounced(seenId)
	const readId = focused ? settledId : undefined

	useEffect(() => markRead(conversationId, readId), [conversationId, readId])
	useFrame('socket.opened', () => markRead(conversationId, readId))

	useEffect(() => {
		if (!focused) return undefined
		chatOnScreen = conversationId
		return () => {
			if (isOnScreen(conversationId)) chatOnScreen = undefined
		}
	}, [conversationId, focused])
}
