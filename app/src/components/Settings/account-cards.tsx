import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { Avatar, Card, SettingsCard, Text, XStack, YStack } from '@/components/common'
import { AvatarButtons } from '@/components/Profile/avatar-buttons'
import { useFormat } from '@/locales/format'

export function AccountCards(): ReactElement | null {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const me = useMe().data
	if (!me) return null
	return (
		<>
			<Card testID='settings-account'>
				<XStack gap='$md'>
					<Avatar player={me} size='md' />
					<YStack flex={1}>
						<Text variant='title'>{me.displayName}</Text>
						<Text variant='quiet'>{me.email}</Text>
						<Text variant='quiet'>{format.place(me.country, me.region)}</Text>
					</YStack>
				</XStack>
				<AvatarButtons hasPicture={me.avatarUrl !== null} />
			</Card>
			<SettingsCard
				testID='open-change-name'
				icon='account-edit-outline'
				title={t('settings.changeName')}
				onPress={() => navigation.navigate('ChangeName')}
			/>
			<SettingsCard
				testID='open-change-place'
				icon='map-marker-outline'
				title={t('rankings.move.title')}
				onPress={() => navigation.navigate('ChangePlace')}
			/>
			<SettingsCard
				testID='open-change-email'
				icon='email-edit-outline'
				title={t('settings.changeEmail')}
				onPress={() => navigation.navigate('ChangeEmail')}
			/>
			<SettingsCard
				testID='open-change-password'
				icon='key-outline'
				title={t(me.hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
				onPress={() => navigation.navigate('ChangePassword')}
			/>
			<SettingsCard
				testID='open-games'
				icon='gamepad-variant-outline'
				title={t('settings.games')}
				onPress={() => navigation.navigate('Games')}
			/>
		</>
	)
}
