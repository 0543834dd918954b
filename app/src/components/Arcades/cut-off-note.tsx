import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, YStack } from '@/components/common'

export function CutOffNote(): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack paddingHorizontal='$lg' paddingVertical='$sm'>
			<Text testID='cut-off-note' variant='caption'>
				{t('compete.arcades.cutOff')}
			</Text>
		</YStack>
	)
}
