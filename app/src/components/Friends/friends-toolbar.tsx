import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { useRequestCount } from '@/api/queries/friends'
import { IconButton, SearchField, XStack, YStack } from '@/components/common'
import { AppearOfflineChip } from '@/components/Privacy/appear-offline-chip'
import { SortButton } from './sort-button'

function RequestsButton(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const count = useRequestCount()
	if (count === 0) return null
	return (
		<IconButton
			testID='open-requests'
			icon='account-clock-outline'
			badge={count}
			label={t('friends.requestCount', { count })}
			onPress={() => navigation.navigate('FriendRequests')}
		/>
	)
}

interface FriendsToolbarProps {
	hasFriends: boolean
	/** Undefined while the filter's field is closed. */
	filter: string | undefined
	onChangeFilter: (filter: string | undefined) => void
}

/** One line, so that the friends start near the top of the screen. */
export function FriendsToolbar({
	hasFriends,
	filter,
	onChangeFilter,
}: FriendsToolbarProps): ReactElement {
	const { t } = useTranslation()
	const me = useMe().data
	if (filter !== undefined) {
		return (
			<XStack paddingLeft='$xs' paddingRight='$lg' paddingBottom='$xs'>
				<IconButton
					testID='close-friend-filter'
					icon='arrow-left'
					label={t('friends.closeFilter')}
					onPress={() => onChangeFilter(undefined)}
				/>
				<YStack flex={1}>
					<SearchField
						autoFocus
						testID='friend-filter'
						label={t('friends.filter')}
						value={filter}
						onChangeText={onChangeFilter}
					/>
				</YStack>
			</XStack>
		)
	}
	return (
		<XStack paddingLeft='$lg' paddingRight='$xs'>
			<XStack flex={1}>{me && <AppearOfflineChip me={me} />}</XStack>
			<RequestsButton />
			{hasFriends && <SortButton />}
			{hasFriends && (
				<IconButton
					testID='open-friend-filter'
					icon='magnify'
					label={t('friends.filter')}
					onPress={() => onChangeFilter('')}
				/>
			)}
		</XStack>
	)
}
