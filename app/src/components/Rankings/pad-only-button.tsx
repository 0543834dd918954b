import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text, Touchable, XStack, YStack } from '@/components/common'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { playHaptic } from '@/services/haptics'

interface PadOnlyButtonProps {
	value: boolean
	onChange: (padOnly: boolean) => void
}

/** It filters by the device, where the tabs filter by the chart. On, it is filled and ticked. */
export function PadOnlyButton({ value, onChange }: PadOnlyButtonProps): ReactElement {
	const { t } = useTranslation()
	const ink = value ? 'onPrimary' : 'muted'

	function toggle(): void {
		playHaptic('selection')
		onChange(!value)
	}

	return (
		<Touchable
			testID='pad-only'
			feedback='shrink'
			role='switch'
			aria-checked={value}
			aria-label={t('rankings.padOnly')}
			accessibilityHint={t('rankings.padOnlyHint')}
			minHeight='$touch'
			justifyContent='center'
			flexShrink={1}
			onPress={toggle}
		>
			<XStack
				gap='$xs'
				paddingHorizontal='$sm'
				paddingVertical='$xs'
				borderRadius='$full'
				borderWidth={SIZE.hairline}
				borderColor={value ? '$primary' : '$borderColor'}
				backgroundColor={value ? '$primary' : 'transparent'}
			>
				<Icon name={value ? 'check-circle' : 'circle-outline'} size='sm' tone={ink} />
				<Text variant='label' color={`$${ink}`} numberOfLines={1} flexShrink={1}>
					{t('rankings.padOnly')}
				</Text>
			</XStack>
		</Touchable>
	)
}

export function PadOnlyHint({ paddingRight = SPACE.lg }: { paddingRight?: number }): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack paddingLeft='$lg' paddingRight={paddingRight} paddingVertical='$sm'>
			<Text testID='pad-only-hint' variant='caption'>
				{t('rankings.padOnlyHint')}
			</Text>
		</YStack>
	)
}
