import { useNavigation } from '@react-navigation/native'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFriends } from '@/api/queries/friends'
import { useNearbyPlayers } from '@/api/queries/friends/nearby'
import { YStack, type EmptyStateProps } from '@/components/common'
import { FriendList } from '@/components/Friends/friend-list'
import { FriendsToolbar } from '@/components/Friends/friends-toolbar'
import { NoFriends } from '@/components/Friends/no-friends'
import { listItems, starterItems } from '@/components/Friends/sections'
import { ArcadeOffer } from '@/components/Privacy/arcade-offer'
import { useNow } from '@/hooks/use-now'
import { useFriendSort } from '@/stores/friend-sort'

export function FriendsScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const now = useNow()
	// Sorting and drawing a change can then be broken off for a tap or a keystroke.
	const { query, list, live } = useDeferredValue(useFriends())
	const { sort } = useFriendSort()
	const [filter, setFilter] = useState<string>()
	const name = filter?.trim() ?? ''
	const alone = list?.friends.length === 0 && name === ''
	const nearby = useNearbyPlayers(alone)

	const noMatches: EmptyStateProps = {
		icon: 'magnify',
		title: t('friends.noMatches'),
		hint: t('friends.noMatchesHint'),
		action: {
			testID: 'find-players',
			icon: 'account-search-outline',
			label: t('friends.find.title'),
			onPress: () => navigation.navigate('FindPlayers', { name }),
		},
	}

	return (
		<>
			<FriendsToolbar hasFriends={!alone} filter={filter} onChangeFilter={setFilter} />
			<FriendList
				testID='friends'
				query={query}
				rows={
					list &&
					(alone
						? starterItems(list, nearby)
						: listItems(list, { sort, name, live, now }))
				}
				showsRatings={sort === 'rank'}
				empty={noMatches}
				{...(alone && { ListEmptyComponent: null })}
				ListHeaderComponent={
					alone ? (
						<NoFriends />
					) : (
						<YStack paddingHorizontal='$lg'>
							<ArcadeOffer marginBottom='$sm' />
						</YStack>
					)
				}
			/>
		</>
	)
}
