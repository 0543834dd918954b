import { useNavigation } from '@react-navigation/native'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFriends } from '@/api/queries/friends'
import { YStack, type EmptyStateProps } from '@/components/common'
import { countByArcade } from '@/components/Friends/arcade-counts'
import { ArcadeLine } from '@/components/Friends/arcade-line'
import { FriendFilters } from '@/components/Friends/friend-filters'
import { FriendList } from '@/components/Friends/friend-list'
import { OwnCards } from '@/components/Friends/own-cards'
import { listItems } from '@/components/Friends/sections'
import { useNow } from '@/hooks/use-now'
import { useFriendSort } from '@/stores/friend-sort'

export function FriendsScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const now = useNow()
	// Sorting and drawing a change can then be broken off for a tap or a keystroke.
	const { query, list, live } = useDeferredValue(useFriends())
	const { sort } = useFriendSort()
	const [name, setName] = useState('')
	const [chosenArcade, chooseArcade] = useState<string>()

	const arcades = countByArcade(list?.friends ?? [], now)
	// The choice lapses when the last friend leaves that arcade, since its chip goes too.
	const arcadeId = arcades.find(({ id }) => id === chosenArcade)?.id
	const filtering = name.trim() !== ''
	const empty: EmptyStateProps = {
		icon: filtering ? 'magnify' : 'account-group-outline',
		title: t(filtering ? 'friends.noMatches' : 'friends.empty'),
		hint: t(filtering ? 'friends.noMatchesHint' : 'friends.emptyHint'),
		action: {
			testID: 'find-players',
			icon: 'account-search-outline',
			label: t('friends.find.title'),
			onPress: () => navigation.navigate('FindPlayers', { name }),
		},
	}

	return (
		<>
			{(filtering || list?.friends.length !== 0) && (
				<FriendFilters name={name} onChangeName={setName} />
			)}
			<FriendList
				testID='friends'
				query={query}
				rows={list && listItems(list, { sort, name, arcadeId, live })}
				showsRatings={sort === 'rank'}
				empty={empty}
				ListHeaderComponent={
					<YStack gap='$xs' paddingBottom={arcades.length > 0 ? '$xs' : '$md'}>
						{!filtering && <OwnCards />}
						<ArcadeLine arcades={arcades} chosenId={arcadeId} onChoose={chooseArcade} />
					</YStack>
				}
			/>
		</>
	)
}
