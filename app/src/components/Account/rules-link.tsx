import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/common'

export function RulesLink(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<Button
			compact
			testID='open-rules'
			variant='plain'
			icon='book-open-outline'
			label={t('settings.rules.link')}
			onPress={() => navigation.navigate('CommunityRules')}
		/>
	)
}
