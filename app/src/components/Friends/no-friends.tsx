import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, IconDisc, Text, XStack, YStack } from '@/components/common'
import { FriendCodeButtons } from '@/components/FriendCode/friend-code-buttons'

/** It is short, so that requests and the players near you show beneath it without scrolling. */
export function NoFriends(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<YStack testID='empty-state' gap='$sm' paddingHorizontal='$lg' paddingBottom='$lg'>
			<XStack gap='$md' paddingVertical='$sm'>
				<IconDisc icon='account-group-outline' />
				<YStack flex={1}>
					<Text variant='title'>{t('friends.empty')}</Text>
					<Text variant='quiet'>{t('friends.emptyHint')}</Text>
				</YStack>
			</XStack>
			<FriendCodeButtons />
			<Button
				testID='find-players'
				variant='plain'
				icon='account-search-outline'
				label={t('friends.findByName')}
				onPress={() => navigation.navigate('FindPlayers')}
			/>
		</YStack>
	)
}
