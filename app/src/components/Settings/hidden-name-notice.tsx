import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { SettingsCard } from '@/components/common'

/** Stays until the player has chosen another name. */
export function HiddenNameNotice(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	if (!useMe().data?.nameHidden) return null
	return (
		<SettingsCard
			testID='hidden-name-notice'
			icon='alert-outline'
			tone='warning'
			title={t('settings.changeName')}
			subtitle={t('settings.nameHidden')}
			onPress={() => navigation.navigate('ChangeName')}
		/>
	)
}
