import type { LegendListRef } from '@legendapp/list/react-native'
import { useRef, useState, type ReactElement } from 'react'
import { YStack } from '@/components/common'
import { FilterBar } from '@/components/Rankings/filter-bar'
import { GoToSheet } from '@/components/Rankings/go-to-sheet'
import { OwnRow } from '@/components/Rankings/own-row'
import { RankingList } from '@/components/Rankings/ranking-list'
import { useJumps } from '@/components/Rankings/use-jumps'
import { useRankingList } from '@/components/Rankings/use-ranking-list'

export function RankingsScreen(): ReactElement {
	const list = useRankingList()
	const view = useRef<LegendListRef>(null)
	const jumps = useJumps(list, view)
	const [finding, setFinding] = useState(false)
	const { summary, goTo } = jumps

	return (
		<YStack testID='rankings' flex={1}>
			<FilterBar list={list} onFind={() => setFinding(true)} />
			<RankingList view={view} jumps={jumps} list={list} />
			{summary && <OwnRow list={list} me={summary.me} total={summary.total} onGoTo={goTo} />}
			{summary && finding && (
				<GoToSheet
					list={list}
					total={summary.total}
					myRank={summary.me.rank}
					onGoTo={goTo}
					onClose={() => setFinding(false)}
				/>
			)}
		</YStack>
	)
}
