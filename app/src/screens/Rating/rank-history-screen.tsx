import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRankHistory } from '@/api/queries/rankings'
import { EmptyState, FormScreen, QueryState, Text, XStack } from '@/components/common'
import { HistoryChart } from '@/components/RankHistory/history-chart'
import { PeakCard } from '@/components/RankHistory/peak-card'
import { PadOnlyButton } from '@/components/Rankings/pad-only-button'
import { SPACE } from '@/configs/styling/tokens'
import { useShownDataTime } from '@/hooks/use-shown-data-time'

const MEASURES = ['rank', 'rating'] as const

type RankHistoryProps = StaticScreenProps<{ playerId: string; padOnly?: boolean }>

export function RankHistoryScreen({ route }: RankHistoryProps): ReactElement {
	const { playerId, padOnly = false } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const query = useRankHistory(playerId, padOnly)
	useShownDataTime(query.dataUpdatedAt)
	const history = query.data
	const latest = history?.days.at(-1)

	return (
		<FormScreen testID='rank-history'>
			<XStack marginVertical={-SPACE.md} justifyContent='space-between'>
				<Text variant='quiet' flex={1}>
					{t('rankings.history.span')}
				</Text>
				<PadOnlyButton
					value={padOnly}
					onChange={(value) => navigation.setParams({ padOnly: value })}
				/>
			</XStack>
			{!history && <QueryState query={query} />}
			{history?.peak && <PeakCard peak={history.peak} />}
			{history &&
				(latest ? (
					MEASURES.map((measure) => (
						<HistoryChart
							key={measure}
							measure={measure}
							days={history.days}
							latest={latest}
							peakDay={history.peak?.day}
						/>
					))
				) : (
					<EmptyState
						icon='chart-line'
						title={t('rankings.history.empty')}
						hint={t('rankings.history.emptyHint')}
					/>
				))}
		</FormScreen>
	)
}
