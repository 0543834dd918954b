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

/** For Message, wherever a player is shown. It holds no state, so every row of a list can have it. */
export function useMessagePlayer(): (playerId: string) => void {
	const navigation = useNavigation()
	function open(playerId: string): void {
		call(startConversation, { body: { memberIds: [playerId] } }).then(
			({ id }) => navigation.navigate('Chat', { conversationId: id }),
			(error: unknown) => showError(error, () => open(playerId)),
		)
	}
	return open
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
