import { useNavigation } from '@react-navigation/native'
import { openConversation } from '@/api/mutations/chat'

/** For Message, wherever a player is shown. It holds no state, so every row of a list can have it. */
export function useMessagePlayer(): (playerId: string) => void {
	const navigation = useNavigation()
	return (playerId) =>
		openConversation(
			{ memberIds: [playerId] },
			{ onDone: ({ id }) => navigation.navigate('Chat', { conversationId: id }) },
		)
}
