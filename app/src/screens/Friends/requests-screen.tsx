import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFriendsQuery } from '@/api/queries/friends'
import { FriendList } from '@/components/Friends/friend-list'
import { requestItems } from '@/components/Friends/sections'

export function RequestsScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const query = useFriendsQuery(requestItems)
	return (
		<FriendList
			testID='requests'
			query={query}
			rows={query.data}
			empty={{
				icon: 'account-check-outline',
				title: t('friends.noRequests'),
				action: {
					testID: 'back-to-friends',
					label: t('friends.backToFriends'),
					onPress: () => navigation.goBack(),
				},
			}}
		/>
	)
}
