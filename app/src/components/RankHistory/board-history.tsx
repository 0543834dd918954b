import type { Board } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRankHistory } from '@/api/queries/rankings'
import { EmptyState, QueryState, YStack } from '@/components/common'
import { useShownDataTime } from '@/hooks/use-shown-data-time'
import { HistoryChart } from './history-chart'
import { PeakCard } from './peak-card'

const MEASURES = ['rank', 'rating'] as const

export function BoardHistory({
	playerId,
	board,
}: {
	playerId: string
	board: Board
}): ReactElement {
	const { t } = useTranslation()
	const query = useRankHistory(playerId, board)
	useShownDataTime(query.dataUpdatedAt)
	if (!query.data) return <QueryState query={query} />
	const { days, peak } = query.data
	const latest = days.at(-1)

	return (
		<YStack gap='$lg' padding='$lg' paddingTop='$xs'>
			{peak && <PeakCard peak={peak} />}
			{latest ? (
				MEASURES.map((measure) => (
					<HistoryChart
						key={measure}
						measure={measure}
						days={days}
						latest={latest}
						peakDay={peak?.day}
					/>
				))
			) : (
				<EmptyState
					icon='chart-line'
					title={t('rankings.history.empty')}
					hint={t('rankings.history.emptyHint')}
				/>
			)}
		</YStack>
	)
}
