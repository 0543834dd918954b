import { useNavigation } from '@react-navigation/native'
import {
	getUnread,
	leaveGroup,
	listConversations,
	startConversation,
} from '@rhythm/core/contract/chat'
import { call } from '@/api/client'
import { showError } from '@/api/errors'
import { useRouteMutation, type RouteMutation } from '@/api/route-hooks'

function startDirectChat(playerId: string, onStarted: (conversationId: string) => void): void {
	call(startConversation, { body: { memberIds: [playerId] } }).then(
		({ id }) => onStarted(id),
		(error: unknown) => showError(error, () => startDirectChat(playerId, onStarted)),
	)
}

/** For Message, wherever a player is shown. It holds no state, so every row of a list can have it. */
export function useMessagePlayer(): (playerId: string) => void {
	const navigation = useNavigation()
	return (playerId) =>
		startDirectChat(playerId, (conversationId) =>
			navigation.navigate('Chat', { conversationId }),
		)
}

export function useStartConversation(
	onStarted: (conversationId: string) => void,
): RouteMutation<typeof startConversation> {
	return useRouteMutation(startConversation, {
		refreshes: [listConversations],
		onSuccess: ({ id }) => onStarted(id),
	})
}

export function useLeaveGroup(onLeft: () => void): RouteMutation<typeof leaveGroup> {
	return useRouteMutation(leaveGroup, {
		refreshes: [listConversations, getUnread],
		onSuccess: onLeft,
	})
}
