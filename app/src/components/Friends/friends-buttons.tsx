import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConversationsButton } from '@/components/Chat/chat-buttons'
import { IconButton } from '@/components/common'
import { HeaderButtons } from '@/components/Shell/header-buttons'

export function FriendsButtons(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<HeaderButtons>
			<IconButton
				testID='open-find-players'
				icon='account-plus-outline'
				label={t('friends.find.title')}
				onPress={() => navigation.navigate('FindPlayers')}
			/>
			<ConversationsButton />
		</HeaderButtons>
	)
}
