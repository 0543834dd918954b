import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useArcadeBoard } from '@/api/queries/arcades'
import { CutOffNote } from '@/components/Arcades/cut-off-note'
import { LocalScoreRow } from '@/components/Arcades/local-score-row'
import { Divider, QueryList } from '@/components/common'
import { ChartHeading } from '@/components/Leaderboard/chart-heading'

type ArcadeBoardProps = StaticScreenProps<{ arcadeId: string; chartId: string }>

export function ArcadeBoardScreen({ route: { params } }: ArcadeBoardProps): ReactElement {
	const { t } = useTranslation()
	const query = useArcadeBoard(params.arcadeId, params.chartId)
	const me = query.data?.me
	return (
		<>
			{query.data && <ChartHeading chart={query.data.chart} />}
			<Divider />
			<QueryList
				testID='arcade-board'
				query={query}
				rows={query.data?.rows}
				keyExtractor={({ rank }) => String(rank)}
				renderRow={(row) => <LocalScoreRow row={row} />}
				empty={{ icon: 'podium', title: t('compete.arcades.noScores') }}
				ListHeaderComponent={<CutOffNote />}
			/>
			{me && me.rank > (query.data?.rows.length ?? 0) && (
				<>
					<Divider />
					<LocalScoreRow testID='own-local-score' row={me} />
				</>
			)}
		</>
	)
}
