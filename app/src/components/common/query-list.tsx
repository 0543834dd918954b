import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { SIZE } from '@/configs/styling/tokens'
import { useOnCurrentTabTap } from '@/hooks/use-current-tab-tap'
import { useShownDataTime } from '@/hooks/use-shown-data-time'
import { useIsReachable } from '@/stores/connection'
import { Button } from './button'
import { EmptyState, type EmptyStateProps } from './empty-state'
import { KEYBOARD_HABITS } from './keyboard-habits'
import { QueryState, type QueryStatus } from './query-state'
import { Spinner } from './spinner'
import { YStack } from './stacks'
import { Text } from './text'

type Paging = Pick<
	UseInfiniteQueryResult,
	'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: (options?: { cancelRefetch: boolean }) => unknown }

type ListQuery = QueryStatus & Partial<Paging> & { dataUpdatedAt: number }

interface QueryListProps<Item> extends Omit<
	LegendListProps<Item>,
	'data' | 'renderItem' | 'children'
> {
	testID: string
	query: ListQuery
	/** Undefined until the query has data. */
	rows: readonly Item[] | undefined
	renderRow: (item: Item, index: number) => ReactElement
	keyExtractor: (item: Item) => string
	empty: EmptyStateProps
	picture?: 'round' | 'square'
	ref?: Ref<LegendListRef>
	/** What a tap on the current tab does, for a list whose first row may not be loaded. */
	onScrollToTop?: () => void
}

export function NextPage({ query }: { query: ListQuery }): ReactElement | null {
	const { t } = useTranslation()
	const reachable = useIsReachable()
	if (query.hasNextPage && !reachable) {
		return (
			<Text testID='offline-list-end' variant='quiet' padding='$lg' textAlign='center'>
				{t('common.offlineListEnd')}
			</Text>
		)
	}
	if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null
	return (
		<YStack minHeight='$row' alignItems='center' justifyContent='center'>
			{query.isFetchingNextPage ? (
				<Spinner />
			) : (
				<Button
					compact
					testID='retry-page'
					label={t('common.retry')}
					onPress={() => void query.fetchNextPage?.()}
				/>
			)}
		</YStack>
	)
}

/** A long list with its four states, paging and pull to refresh. Other props go to Legend List. */
export function QueryList<Item>({
	testID,
	query,
	rows,
	renderRow,
	empty,
	picture,
	ref,
	onScrollToTop,
	...list
}: QueryListProps<Item>): ReactElement {
	const [pulled, setPulled] = useState(false)
	const view = useRef<LegendListRef>(null)
	useImperativeHandle(ref, () => view.current as LegendListRef)
	useShownDataTime(query.dataUpdatedAt)
	useOnCurrentTabTap(
		onScrollToTop ?? (() => void view.current?.scrollToOffset({ offset: 0, animated: true })),
	)

	function pull(): void {
		setPulled(true)
		void Promise.resolve(query.refetch()).finally(() => setPulled(false))
	}

	function loadMore(): void {
		if (!query.hasNextPage || query.isFetchingNextPage) return
		// It takes over from a refresh, but not from a request for this page that is yet to be drawn.
		query.fetchNextPage?.({ cancelRefetch: query.isFetching })
	}

	return (
		<YStack testID={testID} flex={1}>
			<LegendList
				ref={view}
				style={{ flex: 1 }}
				data={rows ?? []}
				renderItem={({ item, index }) => renderRow(item, index)}
				// Rows are drawn again when what `renderRow` closes over changes.
				extraData={renderRow}
				estimatedItemSize={SIZE.row}
				recycleItems={false}
				{...KEYBOARD_HABITS}
				refreshing={pulled && !query.isPaused}
				onRefresh={pull}
				onEndReached={loadMore}
				onEndReachedThreshold={1}
				ListEmptyComponent={
					rows ? (
						<EmptyState {...empty} />
					) : (
						<QueryState query={query} picture={picture} />
					)
				}
				ListFooterComponent={<NextPage query={query} />}
				{...list}
			/>
		</YStack>
	)
}
