import type { CountedScore } from '@rhythm/core/contract/rankings'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { showActions, Text, YStack } from '@/components/common'
import { reportAction } from '@/components/Reports/report-sheet'
import { useFormat } from '@/locales/format'
import { ChartRow } from './chart-row'

interface CountedRowProps {
	row: CountedScore
	padOnly: boolean
	/** Your own score cannot be reported. */
	mine: boolean
}

export function CountedRow({ row, padOnly, mine }: CountedRowProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()

	function offerReport(): void {
		showActions({
			title: songTitle(row.chart),
			subtitle: format.number(row.score),
			actions: [reportAction({ targetType: 'play', targetId: row.playId })],
		})
	}

	return (
		<ChartRow
			testID='counted-score'
			chart={row.chart}
			padOnly={padOnly}
			title={songTitle(row.chart)}
			detail={`${format.number(row.score)} ${row.grade}`}
			trailing={
				<YStack alignItems='flex-end'>
					<Text variant='strong'>{format.rating(row.value)}</Text>
					<Text variant='caption'>{t(`rankings.why.playedAt.${row.locationType}`)}</Text>
				</YStack>
			}
			onLongPress={mine ? undefined : offerReport}
		/>
	)
}
