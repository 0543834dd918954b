import type { Chart } from '@rhythm/core/contract/chart'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { correctChart } from '@/api/mutations/packs'
import { useIsWriting } from '@/api/write'
import { Button, Sheet, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { chartName } from '@/utils/chart-name'
import { MeterStepper } from './meter-stepper'

interface CorrectionSheetProps {
	chart: Chart
	lengthSec: number
	open: boolean
	onClose: () => void
}

/** Where a moderator corrects the difficulty of a chart that takes plays. */
export function CorrectionSheet({
	chart,
	lengthSec,
	open,
	onClose,
}: CorrectionSheetProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const [difficulty, setDifficulty] = useState(chart.difficulty)
	const saving = useIsWriting(correctChart)
	const rate = Math.round((chart.noteCount / Math.max(lengthSec, 1)) * 10) / 10
	return (
		<Sheet
			open={open}
			testID='correction-sheet'
			title={t('songs.correct.title')}
			subtitle={chartName(t, chart)}
			onClose={onClose}
		>
			<YStack gap='$lg' paddingHorizontal='$lg' paddingTop='$sm'>
				<XStack justifyContent='space-between'>
					<Text variant='label' flexShrink={1}>
						{t('songs.review.notesPerSecond', { rate: format.number(rate) })}
					</Text>
					<MeterStepper chart={{ ...chart, difficulty }} onChange={setDifficulty} />
				</XStack>
				<Text variant='quiet'>{t('songs.correct.hint')}</Text>
				<Button
					writes
					testID='correction-submit'
					variant='filled'
					label={t('songs.correct.save')}
					busy={saving}
					disabled={difficulty === chart.difficulty}
					onPress={() => correctChart({ id: chart.id, difficulty }, { onDone: onClose })}
				/>
			</YStack>
		</Sheet>
	)
}
