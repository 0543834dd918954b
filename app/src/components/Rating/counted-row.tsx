import type { CountedScore } from '@rhythm/core/contract/rankings'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { showActions } from '@/components/common'
import { reportAction } from '@/components/Reports/report-sheet'
import { useFormat } from '@/locales/format'
import { ChartRow } from './chart-row'

export function CountedRow({
	row,
	padOnly,
}: {
	row: CountedScore
	padOnly: boolean
}): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	return (
		<ChartRow
			testID='counted-score'
			chart={row.chart}
			padOnly={padOnly}
			title={songTitle(row.chart)}
			detail={`${format.number(row.score)} ${row.grade}`}
			figure={format.rating(row.value)}
			caption={t(`common.locationType.${row.locationType}`)}
			onLongPress={() =>
				showActions({
					title: songTitle(row.chart),
					subtitle: format.number(row.score),
					actions: [reportAction({ targetType: 'play', targetId: row.playId })],
				})
			}
		/>
	)
}
