import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/common'
import { HeaderButtons } from '@/components/Shell/header-buttons'

export function HomeButtons(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<HeaderButtons>
			<IconButton
				testID='open-settings'
				icon='cog-outline'
				label={t('settings.title')}
				onPress={() => navigation.navigate('Settings')}
			/>
		</HeaderButtons>
	)
}
