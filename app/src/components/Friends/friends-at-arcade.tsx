import { useNavigation } from '@react-navigation/native'
import type { Friend } from '@rhythm/core/contract/friends'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useFriends } from '@/api/queries/friends'
import { Avatar, RailCard, Text, XStack, YStack } from '@/components/common'
import { isRecentVisit, minutesSince } from '@/components/Players/arcade-visit'
import { usePlayerActions } from '@/components/Players/use-player-actions'
import { useNow } from '@/hooks/use-now'
import { sortVisitors } from './sections'

function Visitor({ friend, now }: { friend: Friend; now: number }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions()
	const { player, online, playing, arcade } = friend
	const count = arcade ? minutesSince(arcade.playedAt, now) : 0
	const lastPlayed = t(count > 0 ? 'friends.here.minutes' : 'friends.here.now', { count })
	return (
		<RailCard
			testID={`visitor-${player.id}`}
			picture={<Avatar player={player} online={online} />}
			title={player.displayName}
			subtitle={playing ? t('friends.status.inGame') : lastPlayed}
			onPress={() => navigation.navigate('Profile', { playerId: player.id })}
			onLongPress={() => showPlayerActions(player)}
		/>
	)
}

/** Your friends who have played at this arcade within the hour and share that. */
export function FriendsAtArcade({ arcadeId }: { arcadeId: string }): ReactElement | null {
	const { t } = useTranslation()
	const now = useNow()
	const friends = useFriends().list?.friends ?? []
	const visitors = friends.filter(
		({ arcade }) => arcade?.id === arcadeId && isRecentVisit(arcade, now),
	)
	if (visitors.length === 0) return null
	return (
		<YStack testID='friends-at-arcade' gap='$sm' paddingBottom='$md'>
			<Text variant='strong' role='heading' aria-level={3} paddingHorizontal='$lg'>
				{t('friends.here.title', { count: visitors.length })}
			</Text>
			<ScrollView horizontal showsHorizontalScrollIndicator={false}>
				<XStack alignItems='flex-start' gap='$xs' paddingHorizontal='$md'>
					{sortVisitors(visitors).map((friend) => (
						<Visitor key={friend.player.id} friend={friend} now={now} />
					))}
				</XStack>
			</ScrollView>
		</YStack>
	)
}
