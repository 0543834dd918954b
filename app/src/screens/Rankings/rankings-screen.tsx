import { BOARD_TYPES } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { useMe } from '@/api/queries/account'
import { usePolling } from '@/api/route-hooks'
import { QueryState, TabSwipe, YStack } from '@/components/common'
import { FilterBar } from '@/components/Rankings/filter-bar'
import { GoToSheet } from '@/components/Rankings/go-to-sheet'
import { OwnRow } from '@/components/Rankings/own-row'
import { ReadyLists } from '@/components/Rankings/ready-lists'
import { useJumps } from '@/components/Rankings/use-jumps'
import { useRankingList } from '@/components/Rankings/use-ranking-list'
import { useDrawn } from '@/hooks/use-drawn'
import { setRankingFilters } from '@/stores/ranking-filters'
import { useIsInView } from '@/stores/screens'
import { listKey } from '@/utils/list-key'

function Rankings(): ReactElement {
	const list = useRankingList()
	// A list is drawn from the cache first, and only then asked for, as it is on each return.
	const drawn = useDrawn(listKey(list))
	const { summary, goTo } = useJumps(list, { enabled: useIsInView() && drawn, ...usePolling() })
	const [finding, setFinding] = useState(false)

	return (
		<YStack testID='rankings' flex={1}>
			<FilterBar list={list} onFind={() => setFinding(true)} />
			<TabSwipe
				values={BOARD_TYPES}
				value={list.type}
				onChange={(type) => setRankingFilters({ type })}
			>
				<ReadyLists list={list} />
			</TabSwipe>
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

export function RankingsScreen(): ReactElement {
	const me = useMe()
	// Until it is known where the player lives, their country's or region's list has no name.
	return me.data ? <Rankings /> : <QueryState query={me} />
}
