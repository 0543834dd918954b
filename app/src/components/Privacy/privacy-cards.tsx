import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsCard, YStack } from '@/components/common'

export function PrivacyCards(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<YStack gap='$sm'>
			<SettingsCard
				testID='open-privacy'
				icon='shield-account-outline'
				title={t('privacy.title')}
				subtitle={t('privacy.summary')}
				onPress={() => navigation.navigate('Privacy')}
			/>
			<SettingsCard
				testID='open-blocked'
				icon='cancel'
				title={t('privacy.blocked')}
				onPress={() => navigation.navigate('BlockedPlayers')}
			/>
			<SettingsCard
				testID='open-notifications'
				icon='bell-outline'
				title={t('alerts.title')}
				subtitle={t('alerts.summary')}
				onPress={() => navigation.navigate('Notifications')}
			/>
		</YStack>
	)
}
