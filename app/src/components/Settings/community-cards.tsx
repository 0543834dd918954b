import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { SettingsCard, YStack } from '@/components/common'

export function CommunityCards(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const moderates = useMe().data?.role === 'moderator'
	return (
		<YStack gap='$sm'>
			{moderates && (
				<SettingsCard
					testID='open-moderation'
					icon='gavel'
					title={t('moderation.title')}
					subtitle={t('moderation.summary')}
					onPress={() => navigation.navigate('Moderation')}
				/>
			)}
			<SettingsCard
				testID='open-rules'
				icon='book-open-outline'
				title={t('settings.rules.title')}
				subtitle={t('settings.rules.summary')}
				onPress={() => navigation.navigate('CommunityRules')}
			/>
		</YStack>
	)
}
