import { createNativeStackScreen } from '@react-navigation/native-stack'
import { NewConversationButton } from '@/components/Chat/chat-buttons'
import { HeaderButtons } from '@/components/Shell/header-buttons'
import { titled } from '../options'
import { ChatScreen } from './chat-screen'
import { ConversationsScreen } from './conversations-screen'
import { MembersScreen } from './members-screen'
import { NewConversationScreen } from './new-conversation-screen'

export const chatScreens = {
	Conversations: createNativeStackScreen({
		screen: ConversationsScreen,
		options: titled('chat.title', {
			headerRight: () => (
				<HeaderButtons tight>
					<NewConversationButton />
				</HeaderButtons>
			),
		}),
	}),
	NewConversation: createNativeStackScreen({
		screen: NewConversationScreen,
		options: titled('chat.start.title'),
	}),
	Chat: createNativeStackScreen({
		screen: ChatScreen,
		options: { title: '' },
		getId: ({ params }) => params.conversationId,
	}),
	ChatMembers: createNativeStackScreen({
		screen: MembersScreen,
		options: titled('chat.members.title'),
	}),
}
