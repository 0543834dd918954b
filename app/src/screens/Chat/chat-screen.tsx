import type { LegendListRef } from '@legendapp/list/react-native'
import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { hasStatus } from '@/api/errors'
import { sendMessage } from '@/api/mutations/chat/outbox'
import { useConversation, useMessages } from '@/api/queries/chat'
import { reloadChat } from '@/api/queries/chat/history'
import { useReading } from '@/api/queries/chat/reading'
import { PeopleButton } from '@/components/Chat/chat-buttons'
import { chatTitle } from '@/components/Chat/chat-title'
import { Composer } from '@/components/Chat/composer'
import { MessageList } from '@/components/Chat/message-list'
import { EmptyState } from '@/components/common'
import { HeaderButtons } from '@/components/Shell/header-buttons'

export function ChatScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
	const { conversationId } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const list = useRef<LegendListRef>(null)
	const { data, error } = useConversation(conversationId)
	const messages = useMessages(conversationId)
	const gone = hasStatus(error, 404) || hasStatus(messages.error, 404)
	const conversation = gone ? undefined : data
	useReading(conversationId, gone ? undefined : messages.data?.[0]?.id)

	// A refused fetch leaves the old pages in the cache. They go when the screen does.
	useEffect(() => (gone ? () => reloadChat(conversationId) : undefined), [gone, conversationId])

	useLayoutEffect(() => {
		const others = conversation?.others.map(({ player }) => player)
		navigation.setOptions({
			title: others ? chatTitle(t, others) : '',
			headerRight: () => (
				<HeaderButtons tight>
					{conversation && <PeopleButton conversation={conversation} />}
				</HeaderButtons>
			),
		})
	}, [navigation, conversation, t])

	useEffect(() => {
		const shown = Keyboard.addListener(
			'keyboardDidShow',
			() => void list.current?.scrollToEnd(),
		)
		return () => shown.remove()
	}, [])

	function send(text: string): void {
		sendMessage(conversationId, text)
		void list.current?.scrollToEnd({ animated: false })
	}

	if (gone)
		return <EmptyState testID='chat-gone' icon='message-off-outline' title={t('chat.gone')} />
	return (
		<>
			<MessageList
				ref={list}
				conversationId={conversationId}
				conversation={conversation}
				query={messages}
			/>
			<Composer conversationId={conversationId} onSend={send} />
		</>
	)
}
