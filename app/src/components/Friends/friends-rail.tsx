import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFriends } from '@/api/queries/friends'
import { IconDisc, Rail, RailCard } from '@/components/common'
import { FriendCard } from './friend-card'
import { sortFriends } from './sections'

const SHOWN_FRIENDS = 10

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
