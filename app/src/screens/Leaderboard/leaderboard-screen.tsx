import type { LegendListRef } from '@legendapp/list/react-native'
import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { LeaderboardRow } from '@rhythm/core/contract/plays'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLeaderboard } from '@/api/queries/leaderboards'
import { Divider, QueryList, Text, XStack, YStack } from '@/components/common'
import { ChartHeading } from '@/components/Leaderboard/chart-heading'
import { OwnBest } from '@/components/Leaderboard/own-best'
import { ScoreRow } from '@/components/Leaderboard/score-row'
import { usePlayActions } from '@/components/Players/use-play-actions'
import { PadOnlyButton, PadOnlyHint } from '@/components/Rankings/pad-only-button'
import { MIDDLE } from '@/components/Rankings/use-jumps'
import { useRowLayout } from '@/components/Rankings/use-row-layout'

type LeaderboardProps = StaticScreenProps<{ chartId: string; padOnly?: boolean }>

export function LeaderboardScreen({ route }: LeaderboardProps): ReactElement {
	const { chartId, padOnly = false } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const showPlayActions = usePlayActions()
	const view = useRef<LegendListRef>(null)
	const query = useLeaderboard(chartId, padOnly)
	const board = query.data
	const layout = useRowLayout(board?.rows.length ?? 1)
	const myIndex = board?.rows.findIndex((row) => row.playId === board.me?.playId) ?? -1

	function renderRow(row: LeaderboardRow): ReactElement {
		const { id } = row.player
		return (
			<ScoreRow
				testID='score-row'
				row={row}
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
			{board && <ChartHeading chart={board.chart} />}
			<XStack paddingLeft='$lg' paddingRight='$sm' justifyContent='space-between'>
				<Text variant='strong'>{t('rankings.leaderboard.top')}</Text>
				<PadOnlyButton
					value={padOnly}
					onChange={(value) => navigation.setParams({ padOnly: value })}
				/>
			</XStack>
			{padOnly && <PadOnlyHint />}
			<Divider />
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
					hint: t('rankings.leaderboard.emptyHint'),
				}}
			/>
			{board && <OwnBest best={board.me} onPress={myIndex < 0 ? undefined : showMine} />}
		</YStack>
	)
}
