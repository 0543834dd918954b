import type { Chart } from '@rhythm/core/contract/chart'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, XStack } from '@/components/common'
import { chartName } from '@/utils/chart-name'
import { Meter } from './meter'

interface MeterStepperProps {
	chart: Chart
	onChange: (difficulty: number) => void
}

export function MeterStepper({ chart, onChange }: MeterStepperProps): ReactElement {
	const { t } = useTranslation()
	const { difficulty } = chart
	const name = { chart: chartName(t, chart) }
	return (
		<XStack>
			<IconButton
				testID='meter-lower'
				icon='minus'
				label={t('songs.review.lower', name)}
				disabled={difficulty <= MIN_DIFFICULTY}
				onPress={() => onChange(difficulty - 1)}
			/>
			<Meter chart={chart} />
			<IconButton
				testID='meter-raise'
				icon='plus'
				label={t('songs.review.raise', name)}
				disabled={difficulty >= MAX_DIFFICULTY}
				onPress={() => onChange(difficulty + 1)}
			/>
		</XStack>
	)
}
