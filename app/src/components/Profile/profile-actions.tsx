import { useNavigation } from '@react-navigation/native'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { RelationChange } from '@/api/mutations/friends'
import type { Relation } from '@/api/queries/friends'
import { MessageButton } from '@/components/Chat/chat-buttons'
import { Button, IconButton, Text, XStack, YStack } from '@/components/common'
import { ChangeButton } from '@/components/Players/change-button'
import { usePlayerActions } from '@/components/Players/use-player-actions'

interface ProfileActionsProps {
	player: PlayerCard
	relation: Exclude<Relation, 'self'>
	favourite: boolean
	comparable: boolean
}

/** The next step with this player, Compare and Message. The rest are behind the dots. */
export function ProfileActions({
	player,
	relation,
	favourite,
	comparable,
}: ProfileActionsProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions({ onProfile: true })
	const steps: Record<typeof relation, RelationChange> = {
		none: 'request',
		incoming: 'accept',
		outgoing: 'cancel',
		friend: favourite ? 'unfavourite' : 'favourite',
		blocked: 'unblock',
	}
	const invites = relation === 'none' || relation === 'incoming'
	const second =
		relation === 'incoming' ? (
			<ChangeButton change='decline' player={player} />
		) : (
			comparable && (
				<Button
					compact
					testID='open-compare'
					label={t('players.compare.title')}
					onPress={() => navigation.navigate('Compare', { playerId: player.id })}
				/>
			)
		)
	return (
		<YStack gap='$sm' paddingLeft='$lg' paddingRight='$sm'>
			{relation === 'incoming' && (
				<Text variant='label' textAlign='center'>
					{t('players.wantsToBeFriends')}
				</Text>
			)}
			<XStack gap='$sm' alignItems='flex-start'>
				{/* On a narrow phone the second button moves down, so that no label breaks. */}
				<XStack flex={1} flexWrap='wrap' gap='$sm'>
					<YStack flexGrow={1} maxWidth='100%'>
						<ChangeButton
							change={steps[relation]}
							player={player}
							variant={invites ? 'filled' : 'outlined'}
						/>
					</YStack>
					{second && (
						<YStack flexGrow={1} maxWidth='100%'>
							{second}
						</YStack>
					)}
				</XStack>
				{relation !== 'blocked' && <MessageButton player={player} />}
				<IconButton
					testID='profile-more'
					icon='dots-horizontal'
					label={t('players.more', { name: player.displayName })}
					onPress={() => showPlayerActions(player)}
				/>
			</XStack>
		</YStack>
	)
}
