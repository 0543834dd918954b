import type { Grade } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/configs/styling/palettes'
import { RADIUS, SIZE, SPACE } from '@/configs/styling/tokens'
import { usePalette } from '@/stores/theme'
import { Icon, type IconName } from './icon'
import { RowText } from './row-text'
import { XStack } from './stacks'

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

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.xs,
		paddingHorizontal: SPACE.sm,
		paddingVertical: SPACE.xxs,
		borderRadius: RADIUS.full,
		borderWidth: SIZE.hairline,
	},
	grade: {
		alignItems: 'center',
		minWidth: SIZE.figure,
		paddingVertical: SPACE.xxs,
		borderRadius: RADIUS.sm,
	},
})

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
			<RowText variant='tag' tone='onPrimary'>
				{count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
			</RowText>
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
	const borderColor = usePalette()[tone]
	return (
		<View testID={testID} style={[styles.chip, { borderColor }]}>
			{icon && <Icon name={icon} size='xs' tone={tone} />}
			<RowText variant='tag' tone={tone} numberOfLines={1}>
				{label}
			</RowText>
		</View>
	)
}

export function GradeBadge({ grade }: { grade: Grade }): ReactElement {
	const { t } = useTranslation()
	const backgroundColor = usePalette()[GRADE_TONES[grade]]
	return (
		<View
			role='img'
			aria-label={t('common.grade', { grade })}
			style={[styles.grade, { backgroundColor }]}
		>
			<RowText variant='tag' tone='onPrimary'>
				{grade}
			</RowText>
		</View>
	)
}
