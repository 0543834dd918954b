import type { LegendListRef } from '@legendapp/list/react-native'
import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { LeaderboardRow } from '@rhythm/core/contract/plays'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { isGone } from '@/api/errors'
import { useLeaderboard } from '@/api/queries/leaderboards'
import { QueryList, YStack } from '@/components/common'
import { BoardFilters, type BoardFilter } from '@/components/Leaderboard/board-filters'
import { ChartHeading } from '@/components/Leaderboard/chart-heading'
import { OwnBest } from '@/components/Leaderboard/own-best'
import { ScoreRow } from '@/components/Leaderboard/score-row'
import { usePlayActions } from '@/components/Players/use-play-actions'
import { MIDDLE } from '@/components/Rankings/use-jumps'
import { useRowLayout } from '@/components/Rankings/use-row-layout'
import { Attempts } from '@/components/Results/attempts'

type LeaderboardProps = StaticScreenProps<{ chartId: string } & Partial<BoardFilter>>

export function LeaderboardScreen({ route }: LeaderboardProps): ReactElement {
	const { chartId, scope = 'world', padOnly = false } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayActions = usePlayActions()
	const view = useRef<LegendListRef>(null)
	const query = useLeaderboard(chartId, { scope, padOnly })
	const board = query.data
	// Kept while another scope loads, so that the heading does not blink, but not once the chart has gone.
	const [chart, setChart] = useState(board?.chart)
	if (board && board.chart !== chart) setChart(board.chart)
	const layout = useRowLayout(board?.rows.length ?? 1)
	const myIndex = board?.rows.findIndex((row) => row.playId === board.me?.playId) ?? -1

	function renderRow(row: LeaderboardRow): ReactElement {
		const { id } = row.player
		return (
			<ScoreRow
				testID='score-row'
				row={row}
				ownTime={row.playId === board?.me?.playId ? board.myPlayedAt : null}
				layout={layout}
				onPress={
					id === null ? undefined : () => navigation.navigate('Profile', { playerId: id })
				}
				onLongPress={() => showPlayActions(row.playId, row.player)}
			/>
		)
	}

	function showMine(): void {
		void view.current?.scrollToIndex({ index: myIndex, viewPosition: MIDDLE, animated: false })
	}

	return (
		<YStack testID='leaderboard' flex={1}>
			<QueryList
				ref={view}
				testID='leaderboard-list'
				query={query}
				rows={board?.rows}
				keyExtractor={(row) => row.playId}
				renderRow={renderRow}
				getFixedItemSize={() => layout.height}
				empty={{
					icon: 'podium',
					title: t('rankings.leaderboard.empty'),
					hint: t(
						scope === 'world'
							? 'rankings.leaderboard.emptyHint'
							: 'results.board.emptyHint',
					),
				}}
				ListHeaderComponent={
					isGone(query.error) ? undefined : (
						<YStack>
							{chart && <ChartHeading chart={chart} />}
							<Attempts chartId={chartId} />
							<BoardFilters
								scope={scope}
								padOnly={padOnly}
								onChange={(change) => navigation.setParams(change)}
							/>
						</YStack>
					)
				}
			/>
			{board && (
				<OwnBest
					board={board}
					padOnly={padOnly}
					onPress={myIndex < 0 ? undefined : showMine}
				/>
			)}
		</YStack>
	)
}
