import { useNavigation } from '@react-navigation/native'
import type { Conversation, Message } from '@rhythm/core/contract/chat'
import { isSameDay } from 'date-fns/isSameDay'
import { excerptOf } from '@rhythm/core/rules/excerpt'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { showActions, Text, XStack, YStack } from '@/components/common'
import { reportAction } from '@/components/Reports/report-sheet'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'
import { Bubble } from './bubble'

interface MessageRowProps {
	message: Message
	previous: Message | undefined
	conversation: Conversation | undefined
	firstUnread: boolean
}

export function MessageRow({
	message,
	previous,
	conversation,
	firstUnread,
}: MessageRowProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const format = useFormat()
	const { id, seq, sender, text, sentAt } = message
	const own = sender.id === useMyId()
	const inGroup = conversation?.type === 'group'
	const newDay = !previous || !isSameDay(previous.sentAt, sentAt)
	const newVoice = newDay || previous.senderId !== sender.id

	function readState(): string {
		const readers = conversation?.others.filter(({ readSeq }) => readSeq >= seq).length
		if (!readers) return t('chat.state.sent')
		return inGroup ? t('chat.state.readBy', { readers }) : t('chat.state.read')
	}

	function showMenu(): void {
		showActions({
			title: sender.displayName,
			subtitle: excerptOf(text),
			actions: [
				{
					testID: 'action-profile',
					label: t('players.viewProfile'),
					icon: 'account-outline',
					onPress: () => navigation.navigate('Profile', { playerId: sender.id }),
				},
				reportAction({ targetType: 'message', targetId: id }),
			],
		})
	}

	return (
		<>
			{newDay && (
				<Text variant='caption' textAlign='center' paddingVertical='$sm'>
					{format.date(sentAt)}
				</Text>
			)}
			{firstUnread && (
				<XStack
					testID='unread-line'
					gap='$sm'
					paddingHorizontal='$lg'
					paddingVertical='$xs'
				>
					<YStack flex={1} height='$hairline' backgroundColor='$primary' />
					<Text variant='label' color='$primary'>
						{t('chat.newMessages')}
					</Text>
					<YStack flex={1} height='$hairline' backgroundColor='$primary' />
				</XStack>
			)}
			{message.kind === 'left' ? (
				<Text testID='left-line' variant='caption' textAlign='center' padding='$sm'>
					{t('chat.group.left', { name: sender.displayName })}
				</Text>
			) : (
				<Bubble
					testID={`message-${id}`}
					text={text}
					own={own}
					name={inGroup && !own && newVoice ? sender.displayName : undefined}
					note={own ? `${format.time(sentAt)} · ${readState()}` : format.time(sentAt)}
					onLongPress={own ? undefined : showMenu}
				/>
			)}
		</>
	)
}
