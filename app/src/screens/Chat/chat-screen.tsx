import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useLayoutEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { hasStatus } from '@/api/errors'
import { sendMessage } from '@/api/mutations/chat/outbox'
import { useConversation, useMessages } from '@/api/queries/chat'
import { PeopleButton } from '@/components/Chat/chat-buttons'
import { ChatHeading } from '@/components/Chat/chat-heading'
import { chatTitle } from '@/components/Chat/chat-title'
import { Composer } from '@/components/Chat/composer'
import { MessageList } from '@/components/Chat/message-list'
import { useBacklogStart } from '@/components/Chat/use-backlog'
import { useFollowEnd } from '@/components/Chat/use-follow-end'
import { EmptyState } from '@/components/common'
import { HeaderButtons } from '@/components/Shell/header-buttons'

export function ChatScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
	const { conversationId } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const follow = useFollowEnd()
	const { data, error, isFetching } = useConversation(conversationId)
	const messages = useMessages(conversationId)
	const backlogStart = useBacklogStart(messages.data, follow.atEnd)
	const gone = hasStatus(error, 404) || hasStatus(messages.error, 404)
	const conversation = gone ? undefined : data

	useLayoutEffect(() => {
		const others = conversation?.others.map(({ player }) => player)
		navigation.setOptions({
			title: others ? chatTitle(t, others) : '',
			headerTitle: ({ children }: { children: string }) => <ChatHeading title={children} />,
			headerRight: () => (
				<HeaderButtons tight>
					{conversation && <PeopleButton conversation={conversation} />}
				</HeaderButtons>
			),
		})
	}, [navigation, conversation, t])

	function send(text: string): void {
		sendMessage(conversationId, text)
		follow.goToEnd()
	}

	if (gone)
		return <EmptyState testID='chat-gone' icon='message-off-outline' title={t('chat.gone')} />
	return (
		<>
			<MessageList
				key={backlogStart}
				follow={follow}
				seenSeq={backlogStart}
				settled={!isFetching && !messages.isFetching}
				conversationId={conversationId}
				conversation={conversation}
				query={messages}
			/>
			<Composer conversationId={conversationId} onSend={send} />
		</>
	)
}
