import { useNavigation } from '@react-navigation/native'
import type { Conversation } from '@rhythm/core/contract/chat'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnreadCount } from '@/api/queries/chat'
import { IconButton, YStack } from '@/components/common'
import { useMessagePlayer } from './use-message-player'

export function ConversationsButton(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const count = useUnreadCount()
	return (
		<IconButton
			testID='open-conversations'
			icon='message-outline'
			badge={count}
			label={count > 0 ? t('chat.open', { count }) : t('chat.title')}
			onPress={() => navigation.navigate('Conversations')}
		/>
	)
}

export function MessageButton({ player }: { player: PlayerCard }): ReactElement {
	const { t } = useTranslation()
	const messagePlayer = useMessagePlayer()
	return (
		<IconButton
			writes
			testID='message-player'
			icon='message-outline'
			label={t('chat.messageTo', { name: player.displayName })}
			onPress={() => messagePlayer(player.id)}
		/>
	)
}

export function NewConversationButton(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<IconButton
			testID='new-conversation'
			icon='square-edit-outline'
			label={t('chat.start.title')}
			onPress={() => navigation.navigate('NewConversation')}
		/>
	)
}

/** Leads to the partner's profile, or to the group's members. */
export function PeopleButton({ conversation }: { conversation: Conversation }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const partner = conversation.type === 'direct' && conversation.others[0]?.player
	return (
		<IconButton
			testID='chat-people'
			icon={partner ? 'account-outline' : 'account-group-outline'}
			label={t(partner ? 'players.viewProfile' : 'chat.members.title')}
			onPress={() =>
				partner
					? navigation.navigate('Profile', { playerId: partner.id })
					: navigation.navigate('ChatMembers', { conversationId: conversation.id })
			}
		/>
	)
}

/** Floats over a chat that is scrolled up. */
export function JumpButton({
	unread,
	onPress,
}: {
	unread: number
	onPress: () => void
}): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack
			position='absolute'
			right='$lg'
			bottom='$sm'
			borderRadius='$full'
			borderWidth={1}
			borderColor='$borderColor'
			backgroundColor='$surface'
		>
			<IconButton
				testID='jump-to-newest'
				icon='chevron-double-down'
				badge={unread}
				label={unread > 0 ? t('chat.unread', { count: unread }) : t('chat.toNewest')}
				onPress={onPress}
			/>
		</YStack>
	)
}
