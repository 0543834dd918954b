import type { ListedPlayer } from '@rhythm/core/contract/player'
import {
	comparePlayer,
	getPlayer,
	searchPlayers,
	type Profile,
} from '@rhythm/core/contract/players'
import type { Board } from '@rhythm/core/contract/rankings'
import type { Answer } from '@rhythm/core/contract/route'
import {
	keepPreviousData,
	useInfiniteQuery,
	type InfiniteData,
	type Query,
	type UseInfiniteQueryResult,
	type UseQueryResult,
} from '@tanstack/react-query'
import { call } from '@/api/client'
import { queryClient } from '@/api/query-client'
import { keyOf, SHORT_LIVED, useRefreshOnReturn, useRouteQuery } from '@/api/route-hooks'

export type Comparison = Answer<typeof comparePlayer>
export type CompareFilter = Board & { theyLead: boolean }

export function useProfile(playerId: string): UseQueryResult<Profile> {
	return useRouteQuery(getPlayer, { params: { id: playerId } })
}

export function usePlayerSearch(search: string): UseQueryResult<ListedPlayer[]> {
	return useRouteQuery(
		searchPlayers,
		{ query: { search } },
		{
			...SHORT_LIVED,
			enabled: search !== '',
			placeholderData: keepPreviousData,
			select: (answer) => answer.rows,
		},
	)
}

function joinPages({ pages }: InfiniteData<Comparison>): Comparison | undefined {
	return pages[0] && { ...pages[0], rows: pages.flatMap((page) => page.rows) }
}

export function useComparison(
	playerId: string,
	query: CompareFilter,
): UseInfiniteQueryResult<Comparison | undefined> {
	const params = { id: playerId }
	const queryKey = keyOf(comparePlayer, { params, query })
	useRefreshOnReturn(queryKey)
	return useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam: cursor, signal }) =>
			call(comparePlayer, { params, query: { ...query, cursor } }, { signal }),
		initialPageParam: undefined as string | undefined,
		getNextPageParam: (page) => page.next,
		select: joinPages,
	})
}

function isAbout(playerId: string): (query: Query) => boolean {
	return ({ queryKey }) =>
		(queryKey[1] as { params?: { id?: string } } | undefined)?.params?.id === playerId
}

/** Drops the answers about a player that no screen is showing. */
export function forgetPlayer(playerId: string): void {
	queryClient.removeQueries({ predicate: isAbout(playerId), type: 'inactive' })
}

/** For when what we may see of a player has changed. */
export async function reloadPlayer(playerId: string): Promise<void> {
	const predicate = isAbout(playerId)
	forgetPlayer(playerId)
	await queryClient.cancelQueries({ predicate })
	await queryClient.invalidateQueries({ predicate })
}
