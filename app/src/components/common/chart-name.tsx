import { chartNameParts } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { difficultyTone } from '@/configs/styling/difficulty-tones'
import type { ChartWithName } from '@/utils/chart-name'
import { Text, type TextVariant } from './text'

interface ChartNameProps {
	chart: ChartWithName
	/** Follows on the same line, after a dot. */
	detail?: string
	variant?: TextVariant
	wrap?: boolean
}

/** "Single · Hard 12", with the difficulty in the colour that players know it by. */
export function ChartName({
	chart,
	detail,
	variant = 'quiet',
	wrap = false,
}: ChartNameProps): ReactElement {
	const { t } = useTranslation()
	const [kind, level] = chartNameParts(chart, t(`common.gameType.${chart.gameType}`))
	return (
		<Text testID='chart-name' variant={variant} numberOfLines={wrap ? undefined : 1}>
			{kind}
			<Text variant={variant} color={`$${difficultyTone(chart.name)}`}>
				{level}
			</Text>
			{detail ? ` · ${detail}` : null}
		</Text>
	)
}
