import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterButton, Text } from '@/components/common'

interface PadOnlyButtonProps {
	value: boolean
	onChange: (padOnly: boolean) => void
}

export function PadOnlyButton({ value, onChange }: PadOnlyButtonProps): ReactElement {
	const { t } = useTranslation()
	return (
		<FilterButton
			testID='pad-only'
			icon={value ? 'gamepad' : 'gamepad-outline'}
			label={t('rankings.padOnly')}
			aria-label={t('rankings.padOnly')}
			accessibilityHint={t('rankings.padOnlyHint')}
			active={value}
			onPress={() => onChange(!value)}
		/>
	)
}

export function PadOnlyHint(): ReactElement {
	const { t } = useTranslation()
	return (
		<Text testID='pad-only-hint' variant='caption' paddingHorizontal='$lg' paddingBottom='$sm'>
			{t('rankings.padOnlyHint')}
		</Text>
	)
}
