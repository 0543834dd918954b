import { getRankings, type ListQuery } from '@rhythm/core/contract/rankings'
import {
	useInfiniteQuery,
	type InfiniteData,
	type QueryKey,
	type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { call } from '@/api/client'
import { queryClient } from '@/api/query-client'
import { keyOf } from '@/api/route-hooks'
import { useIsOffline } from '@/stores/connection'
import { joinPages, type FetchedPage, type RankingWindow } from './join-pages'

export const PAGE_ROWS = 50
/** Scrolling on drops the page at the far end, so memory stays the same down to last place. */
const MAX_PAGES = 4

/** Where a page starts. With nothing set, at the top. */
export interface PageStart {
	cursor?: string
	around?: 'me'
	rank?: number
}

/** A reader that leaves the fetching to another is not enabled. */
export interface Fetching {
	enabled: boolean
	refetchInterval?: number | false
}

interface WindowOptions extends Fetching {
	start: PageStart
	/** Tells two jumps to one place apart, since the first may have scrolled far from it. */
	jump: number
}

function savedKey(list: ListQuery, start: PageStart): QueryKey {
	return keyOf(getRankings, { query: { ...list, ...start } })
}

/** The top of a list, or the page around the player, as it was last seen. */
function savedPage(list: ListQuery, start: PageStart): FetchedPage | undefined {
	return queryClient.getQueryData(savedKey(list, start))
}

async function fetchPage(
	list: ListQuery,
	start: PageStart,
	signal: AbortSignal,
): Promise<FetchedPage> {
	const query = { ...list, ...start, limit: PAGE_ROWS }
	const page = { ...(await call(getRankings, { query }, { signal })), fetchedAt: Date.now() }
	// A window slides, so it is never saved. The pages that windows open on are.
	if (!start.cursor && !start.rank) queryClient.setQueryData(savedKey(list, start), page)
	return page
}

/** A page that opened around the player is fetched again where it is, even after they have moved. */
function heldInPlace(windowKey: QueryKey, start: PageStart): PageStart {
	const pages = queryClient.getQueryData<InfiniteData<FetchedPage>>(windowKey)?.pages
	const rank = pages?.[0]?.rows[0]?.rank
	return start.around && rank ? { rank } : start
}

/** A few pages of a list, which grow in either direction from `start`. */
export function useRankingWindow(
	list: ListQuery,
	{ start, jump, ...fetching }: WindowOptions,
): UseInfiniteQueryResult<RankingWindow> {
	const offline = useIsOffline()
	const opening = (): FetchedPage | undefined =>
		start.around && !offline ? undefined : savedPage(list, start)

	return useInfiniteQuery({
		queryKey: [...savedKey(list, start), 'window', jump],
		queryFn: ({ queryKey, pageParam, signal }) =>
			fetchPage(list, heldInPlace(queryKey, pageParam), signal),
		initialPageParam: start,
		getNextPageParam: ({ next }): PageStart | null => (next ? { cursor: next } : null),
		getPreviousPageParam: ({ prev }): PageStart | null => (prev ? { cursor: prev } : null),
		maxPages: MAX_PAGES,
		initialData: (): InfiniteData<FetchedPage, PageStart> | undefined => {
			const page = opening()
			return page && { pages: [page], pageParams: [start] }
		},
		initialDataUpdatedAt: () => opening()?.fetchedAt,
		select: joinPages,
		...fetching,
		gcTime: 0,
		meta: { unsaved: true },
	})
}
