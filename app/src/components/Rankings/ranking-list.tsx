import type { LegendListRef } from '@legendapp/list/react-native'
import { useNavigation } from '@react-navigation/native'
import type { ListQuery, RankingRow } from '@rhythm/core/contract/rankings'
import {
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useRef,
	useState,
	type ReactElement,
} from 'react'
import { useTranslation } from 'react-i18next'
import { createStore } from 'zustand'
import { PAGE_ROWS } from '@/api/queries/rankings/window'
import { QueryList, YStack } from '@/components/common'
import { usePlayerActions } from '@/components/Players/use-player-actions'
import { SIZE } from '@/configs/styling/tokens'
import { useMyId } from '@/stores/session'
import { listKey } from '@/utils/list-key'
import { indexOfTarget, type Target } from './jump'
import { PadOnlyHint } from './pad-only-button'
import { RankStrip, STRIP_WIDTH } from './rank-strip'
import { RatingRow } from './rating-row'
import { useEdgePaging } from './use-edge-paging'
import { useFollowOwnRow } from './use-follow-own-row'
import { useHeldRows } from './use-held-rows'
import { forgetPosition, MIDDLE, useJumps } from './use-jumps'
import { useRowLayout } from './use-row-layout'

const DRAWN_AHEAD = 2 * SIZE.row

export function RankingList({ list }: { list: ListQuery }): ReactElement {
	// The screen fetches the list that is in view.
	const jumps = useJumps(list, { enabled: false })
	const { query, jump, origin, sought, summary, goTo } = jumps
	const key = listKey(list)
	const windowKey = `${key} ${jump}`
	const view = useRef<LegendListRef>(null)
	const { t } = useTranslation()
	const navigation = useNavigation()
	const myId = useMyId()
	const showPlayerActions = usePlayerActions({ list: summary?.me.rank ? list : undefined })
	const [shownRank] = useState(() => createStore(() => 1))
	const { shown, touchHandlers, dragHandlers } = useHeldRows(query.data, windowKey)
	const rows = shown?.rows
	useFollowOwnRow(shown, jumps, view)
	const loadNear = useEdgePaging(query)

	const hasStrip = summary !== undefined && summary.total > PAGE_ROWS
	const layout = useRowLayout(rows?.at(-1)?.rank ?? 1, hasStrip ? STRIP_WIDTH : undefined)
	const originIndex = rows && origin ? indexOfTarget(rows, origin) : -1
	const soughtId = sought?.playerId ?? rows?.find(({ rank }) => rank === sought?.rank)?.player.id

	const scrollTo = useEffectEvent((target: Target) => {
		// A window opens at its origin by itself.
		const index = rows && target !== origin ? indexOfTarget(rows, target) : -1
		if (index >= 0)
			void view.current?.scrollToIndex({ index, viewPosition: MIDDLE, animated: false })
	})
	useEffect(() => {
		if (sought) scrollTo(sought)
	}, [sought])

	useEffect(() => () => forgetPosition(key), [key])

	// An initial index of 0 would do this too, at the price of laying out every new list twice.
	const opensAtTop = origin === null || origin.rank === 1
	useLayoutEffect(() => {
		if (opensAtTop && shownRank.getState() > 1)
			void view.current?.scrollToOffset({ offset: 0, animated: false })
	}, [windowKey, opensAtTop, shownRank, view])

	// The view holds on to a row while others come and go. Not to your own, which may leap, and
	// not at the very top, where a new leader has to come into sight.
	const canAnchor = (row: RankingRow): boolean =>
		row.player.id !== myId && shownRank.getState() > 1

	return (
		<YStack flex={1}>
			<YStack flex={1} {...touchHandlers}>
				<QueryList
					// A jump mounts a new list: one in use can stay blank when given a new initial index.
					key={origin && rows ? windowKey : 'top'}
					ref={view}
					testID='ranking-list'
					query={query}
					rows={rows}
					// Not `dataKey`, with which the list would unmount its last rows and mount them again.
					keyExtractor={(row) => windowKey + row.player.id}
					renderRow={(row) => (
						<RatingRow
							testID='ranking-row'
							row={row}
							layout={layout}
							sought={row.player.id === soughtId}
							onPress={() =>
								navigation.navigate('Profile', { playerId: row.player.id })
							}
							onLongPress={() => showPlayerActions(row.player)}
						/>
					)}
					empty={{
						icon: 'trophy-outline',
						title: t('rankings.empty'),
						hint: t(
							list.scope === 'friends'
								? 'rankings.emptyFriendsHint'
								: 'rankings.emptyHint',
						),
					}}
					ListHeaderComponent={
						list.padOnly ? <PadOnlyHint paddingRight={layout.paddingRight} /> : null
					}
					recycleItems
					drawDistance={DRAWN_AHEAD}
					getFixedItemSize={() => layout.height}
					initialScrollIndex={
						originIndex > 0 ? { index: originIndex, viewPosition: MIDDLE } : undefined
					}
					maintainVisibleContentPosition={{
						data: true,
						shouldRestorePosition: canAnchor,
					}}
					showsVerticalScrollIndicator={false}
					onScrollToTop={() => goTo({ rank: 1 })}
					onEndReached={null}
					onFirstVisibleItemChanged={({ item }) => {
						shownRank.setState(item.rank, true)
						loadNear(item)
					}}
					{...dragHandlers}
				/>
			</YStack>
			{hasStrip && (
				<RankStrip
					total={summary.total}
					myRank={summary.me.rank}
					shownRank={shownRank}
					onChoose={(rank) => goTo({ rank })}
				/>
			)}
		</YStack>
	)
}
