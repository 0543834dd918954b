import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useArcadeBoards } from '@/api/queries/arcades'
import { BestRow, QueryList } from '@/components/common'
import { CutOffNote } from './cut-off-note'

export function BoardList({ arcadeId }: { arcadeId: string }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const query = useArcadeBoards(arcadeId)
	return (
		<QueryList
			testID='board-list'
			picture='square'
			query={query}
			rows={query.data}
			keyExtractor={({ chart }) => chart.id}
			renderRow={(record) => (
				<BestRow
					best={record}
					byline={record.player.displayName}
					onPress={() =>
						navigation.navigate('ArcadeBoard', { arcadeId, chartId: record.chart.id })
					}
				/>
			)}
			ListHeaderComponent={<CutOffNote />}
			empty={{
				icon: 'podium',
				title: t('compete.arcades.noScores'),
				hint: t('compete.arcades.noScoresHint'),
			}}
		/>
	)
}
