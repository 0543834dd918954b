import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsCard } from '@/components/common'

export function DeleteAccountCard(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<SettingsCard
			testID='open-delete-account'
			icon='delete-outline'
			tone='danger'
			title={t('settings.deletion.title')}
			onPress={() => navigation.navigate('DeleteAccount')}
		/>
	)
}
