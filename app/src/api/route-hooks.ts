import type { Answer, Route, RouteInput, RouteWith } from '@rhythm/core/contract/route'
import {
	useInfiniteQuery,
	useQuery,
	type QueryKey,
	type UseInfiniteQueryResult,
	type UseQueryOptions,
	type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useIsInView } from '@/stores/screens'
import { call, type InputArgument } from './client'
import { queryClient } from './query-client'

/** For searches and other answers that are of no use later. */
export const SHORT_LIVED = { gcTime: 60_000, meta: { unsaved: true } }

/** For an answer that socket frames keep current, and that many components ask for. */
export const KEPT_LIVE = { staleTime: 15_000 }

const POLL_MS = 30_000

type QueryOptions<R extends Route, Data> = Omit<
	UseQueryOptions<Answer<R>, Error, Data>,
	'queryKey' | 'queryFn'
>

type PagedRoute = RouteWith<'query'>
type RowOf<R extends Route> = Answer<R> extends { rows: (infer Row)[] } ? Row : never
type PagedOptions = Pick<UseQueryOptions, 'gcTime' | 'meta'> & {
	enabled?: boolean
	staleTime?: number
	refetchInterval?: number | false
}

interface Page<Row> {
	rows: Row[]
	next: string | null
}

function callWith<R extends Route>(
	route: R,
	input: unknown,
	signal?: AbortSignal,
): Promise<Answer<R>> {
	return call<Route>(route, input as RouteInput<Route>, { signal }) as Promise<Answer<R>>
}

/** Without an input, the key matches every query of the route. */
export function keyOf<R extends Route>(route: R, input?: Partial<RouteInput<R>>): QueryKey {
	return [route.path, input ?? {}]
}

export function pagedKeyOf<R extends PagedRoute>(route: R, input: RouteInput<R>): QueryKey {
	return [...keyOf(route, input), 'pages']
}

/** Fetches these routes again where they are on screen, and elsewhere when next shown. */
export async function refresh(...routes: Route[]): Promise<void> {
	await Promise.all(routes.map((route) => refreshMatching(keyOf(route))))
}

/** With no key, everything. */
export async function refreshMatching(queryKey?: QueryKey): Promise<void> {
	// A first fetch is left to finish, which on a weak signal shows something sooner. It may have
	// begun before the change, so it is then made again.
	const firstFetches = queryClient
		.getQueryCache()
		.findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => !state.data })
	await queryClient.invalidateQueries({ queryKey })
	await queryClient.invalidateQueries({ predicate: (query) => firstFetches.includes(query) })
}

export function setAnswer<R extends Route>(
	route: R,
	input: RouteInput<R>,
	update: (cached: Answer<R> | undefined) => Answer<R> | undefined,
): void {
	queryClient.setQueryData<Answer<R>>(keyOf(route, input), update)
}

/** Query options for data that changes while it is watched, with no socket frame to announce it. */
export function usePolling(): { refetchInterval: number | false } {
	return { refetchInterval: useIsInView() && POLL_MS }
}

/**
 * Fetches a query again when its screen comes back into view, since a covered screen stays mounted.
 * `useRouteQuery` and `usePagedQuery` call it already.
 */
export function useRefreshOnReturn(queryKey: QueryKey): void {
	const inView = useIsInView()
	const wasInView = useRef(inView)
	const refetch = useEffectEvent(() =>
		queryClient.refetchQueries(
			{ queryKey, exact: true, type: 'active', stale: true },
			{ cancelRefetch: false },
		),
	)
	useEffect(() => {
		if (inView && !wasInView.current) void refetch()
		wasInView.current = inView
	}, [inView])
}

export function useRouteQuery<R extends Route, Data = Answer<R>>(
	route: R,
	...rest: [...InputArgument<R>, options?: QueryOptions<R, Data>]
): UseQueryResult<Data> {
	const [input, options] = rest as unknown as [RouteInput<R>?, QueryOptions<R, Data>?]
	const queryKey = keyOf(route, input)
	useRefreshOnReturn(queryKey)
	return useQuery({
		queryKey,
		queryFn: ({ signal }) => callWith(route, input, signal),
		...options,
	})
}

function rowsOf<Row>({ pages }: { pages: Page<Row>[] }): Row[] {
	return pages.flatMap((page) => page.rows)
}

/** For a route that answers `{rows, next}`. Its `data` is the rows of every page loaded so far. */
export function usePagedQuery<R extends PagedRoute>(
	route: R,
	input: RouteInput<R>,
	options?: PagedOptions,
): UseInfiniteQueryResult<RowOf<R>[]> {
	const { query } = input as { query: object }
	const queryKey = pagedKeyOf(route, input)
	useRefreshOnReturn(queryKey)
	return useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam: cursor, signal }) =>
			callWith(route, { ...input, query: { ...query, cursor } }, signal) as Promise<
				Page<RowOf<R>>
			>,
		initialPageParam: undefined as string | undefined,
		getNextPageParam: (page) => page.next,
		select: rowsOf,
		...options,
	})
}
