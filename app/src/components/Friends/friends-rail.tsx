import { useNavigation } from '@react-navigation/native'
import type { Friend } from '@rhythm/core/contract/friends'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFriends } from '@/api/queries/friends'
import { Avatar, IconDisc, Rail, RailCard } from '@/components/common'
import { usePlayerActions } from '@/components/Players/use-player-actions'
import { sortFriends } from './sections'

const SHOWN_FRIENDS = 10

function FriendCard({ friend: { player, playing } }: { friend: Friend }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions()
	return (
		<RailCard
			testID={`online-${player.id}`}
			picture={<Avatar online player={player} size='lg' />}
			title={player.displayName}
			subtitle={
				playing?.chart?.title ??
				t(playing ? 'friends.status.inGame' : 'friends.status.phone')
			}
			onPress={() => navigation.navigate('Profile', { playerId: player.id })}
			onLongPress={() => showPlayerActions(player)}
		/>
	)
}

/** Home's rail. It draws nothing while nobody is known to be online. */
export function FriendsRail(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const online = useFriends().list?.friends.filter((friend) => friend.online) ?? []
	const openFriends = (): void => navigation.navigate('Tabs', { screen: 'FriendsTab' })
	if (online.length === 0) return null
	return (
		<Rail testID='friends-rail' title={t('friends.onlineNow')} onPress={openFriends}>
			{sortFriends(online, 'recent')
				.slice(0, SHOWN_FRIENDS)
				.map((friend) => (
					<FriendCard key={friend.player.id} friend={friend} />
				))}
			{online.length > SHOWN_FRIENDS && (
				<RailCard
					testID='friends-rail-more'
					picture={<IconDisc icon='account-group-outline' size='lg' />}
					title={t('friends.moreOnline', { count: online.length - SHOWN_FRIENDS })}
					onPress={openFriends}
				/>
			)}
		</Rail>
	)
}
