import { useNavigation } from '@react-navigation/native'
import type { ListedConversation } from '@rhythm/core/contract/chat'
import { isSameDay } from 'date-fns/isSameDay'
import { excerptOf } from '@rhythm/core/rules/excerpt'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, Badge, IconDisc, Row, Text, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'
import { chatTitle } from './chat-title'

interface ConversationRowProps {
	conversation: ListedConversation
	now: number
}

export function ConversationRow({ conversation, now }: ConversationRowProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const format = useFormat()
	const myId = useMyId()
	const { id, type, named, otherCount, lastMessage: last, unread } = conversation
	const partner = type === 'direct' && named[0]

	function preview(): string {
		if (!last) return t('chat.empty')
		if (last.kind === 'left') return t('chat.group.left', { name: last.sender.displayName })
		const text = excerptOf(last.text)
		if (last.senderId === myId) return t('chat.preview.own', { text })
		return partner ? text : t('chat.preview.other', { name: last.sender.displayName, text })
	}

	return (
		<Row
			testID={`conversation-${id}`}
			title={chatTitle(t, named, otherCount)}
			subtitle={preview()}
			leading={partner ? <Avatar player={partner} /> : <IconDisc icon='account-group' />}
			trailing={
				<YStack alignItems='flex-end' gap='$xxs'>
					{last && (
						<Text variant='caption'>
							{format[isSameDay(last.sentAt, now) ? 'time' : 'date'](last.sentAt)}
						</Text>
					)}
					{unread > 0 && (
						<YStack role='img' aria-label={t('chat.unread', { count: unread })}>
							<Badge testID={`unread-${id}`} count={unread} />
						</YStack>
					)}
				</YStack>
			}
			onPress={() => navigation.navigate('Chat', { conversationId: id })}
		/>
	)
}
