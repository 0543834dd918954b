import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { leaveConversation } from '@/api/mutations/chat'
import { useConversation } from '@/api/queries/chat'
import { useIsWriting } from '@/api/write'
import { askToConfirm, Avatar, Button, QueryList, Row, YStack } from '@/components/common'
import { usePlayerActions } from '@/components/Players/use-player-actions'

type MembersProps = StaticScreenProps<{ conversationId: string }>

export function MembersScreen({ route }: MembersProps): ReactElement {
	const { conversationId: id } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions()
	const query = useConversation(id)
	const leaving = useIsWriting(leaveConversation)

	function askToLeave(): void {
		askToConfirm({
			title: t('chat.members.leaveQuestion'),
			message: t('chat.members.leaveWarning'),
			confirmLabel: t('chat.members.leave'),
			destructive: true,
			// It closes this screen, and the chat beneath it.
			onConfirm: () =>
				leaveConversation(id, { onDone: () => navigation.dispatch(StackActions.pop(2)) }),
		})
	}

	return (
		<>
			<QueryList
				testID='chat-members'
				query={query}
				rows={query.data?.others}
				keyExtractor={({ player }) => player.id}
				renderRow={({ player }) => (
					<Row
						testID={`member-${player.id}`}
						title={player.displayName}
						leading={<Avatar player={player} />}
						onPress={() => navigation.navigate('Profile', { playerId: player.id })}
						onLongPress={() => showPlayerActions(player)}
					/>
				)}
				empty={{
					icon: 'account-group-outline',
					title: t('chat.group.alone'),
					hint: t('chat.members.aloneHint'),
				}}
			/>
			<YStack padding='$lg'>
				<Button
					writes
					testID='leave-group'
					icon='exit-to-app'
					tone='danger'
					label={t('chat.members.leave')}
					busy={leaving}
					onPress={askToLeave}
				/>
			</YStack>
		</>
	)
}
