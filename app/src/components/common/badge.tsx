import type { Grade } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ColorName } from '@/configs/styling/palettes'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { XStack, YStack } from './stacks'

const LARGEST_COUNT = 99

const GRADE_TONES: Record<Grade, ColorName> = {
	AAA: 'gold',
	AA: 'success',
	A: 'primary',
	B: 'silver',
	C: 'bronze',
	D: 'warning',
	F: 'danger',
}

/** A count that asks for attention. It draws nothing for zero. */
export function Badge({ count, testID }: { count: number; testID?: string }): ReactElement | null {
	if (count === 0) return null
	return (
		<XStack
			testID={testID}
			justifyContent='center'
			minWidth='$badge'
			minHeight='$badge'
			paddingHorizontal='$xs'
			borderRadius='$full'
			backgroundColor='$danger'
		>
			<Text variant='tag' color='$onPrimary'>
				{count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
			</Text>
		</XStack>
	)
}

interface ChipProps {
	label: string
	icon?: IconName
	tone?: ColorName
	testID?: string
}

/** A status in a word or two. It is not pressed. */
export function Chip({ label, icon, tone = 'muted', testID }: ChipProps): ReactElement {
	return (
		<XStack
			testID={testID}
			gap='$xs'
			paddingHorizontal='$sm'
			paddingVertical='$xxs'
			borderRadius='$full'
			borderWidth={1}
			borderColor={`$${tone}`}
		>
			{icon && <Icon name={icon} size='xs' tone={tone} />}
			<Text variant='tag' color={`$${tone}`} numberOfLines={1}>
				{label}
			</Text>
		</XStack>
	)
}

export function GradeBadge({ grade }: { grade: Grade }): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack
			role='img'
			aria-label={t('common.grade', { grade })}
			alignItems='center'
			minWidth='$figure'
			paddingVertical='$xxs'
			borderRadius='$sm'
			backgroundColor={`$${GRADE_TONES[grade]}`}
		>
			<Text variant='tag' color='$onPrimary'>
				{grade}
			</Text>
		</YStack>
	)
}
