import { useNavigation } from '@react-navigation/native'
import type { Friend } from '@rhythm/core/contract/friends'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, RailCard } from '@/components/common'
import { usePlayerActions } from '@/components/Players/use-player-actions'

function describeOnline({ playing, inApp }: Friend, t: TFunction): string {
	if (playing) return playing.chart ? songTitle(playing.chart) : t('friends.status.inGame')
	return t(inApp ? 'friends.status.inApp' : 'friends.status.online')
}

/** A friend who is online, on Home's rail. */
export function FriendCard({ friend }: { friend: Friend }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions()
	const { player } = friend
	return (
		<RailCard
			testID={`online-${player.id}`}
			picture={<Avatar online player={player} size='lg' />}
			title={player.displayName}
			subtitle={describeOnline(friend, t)}
			onPress={() => navigation.navigate('Profile', { playerId: player.id })}
			onLongPress={() => showPlayerActions(player)}
		/>
	)
}
