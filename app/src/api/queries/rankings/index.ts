import { getClimb } from '@rhythm/core/contract/climb'
import { getRankHistory } from '@rhythm/core/contract/rank-history'
import {
	getPlayerRanks,
	getRankings,
	getRatingBreakdown,
	listRankingPlaces,
	searchRankings,
	type Board,
	type BoardRanks,
	type ListQuery,
	type RankingRow,
} from '@rhythm/core/contract/rankings'
import type { Answer } from '@rhythm/core/contract/route'
import type { UseQueryResult } from '@tanstack/react-query'
import { refresh, SHORT_LIVED, usePolling, useRouteQuery } from '@/api/route-hooks'

export function refreshRankings(): void {
	void refresh(
		getRankings,
		searchRankings,
		listRankingPlaces,
		getPlayerRanks,
		getRatingBreakdown,
		getClimb,
		getRankHistory,
	)
}

/** Ranked players by country or, given a country, by region. */
export function usePlaceCounts(
	board: Board,
	country?: string,
): UseQueryResult<Map<string, number>> {
	return useRouteQuery(
		listRankingPlaces,
		{ query: { ...board, country } },
		{ select: ({ rows }) => new Map(rows.map(({ code, players }) => [code, players])) },
	)
}

export function useRankingSearch(list: ListQuery, name: string): UseQueryResult<RankingRow[]> {
	return useRouteQuery(
		searchRankings,
		{ query: { ...list, name } },
		{ ...SHORT_LIVED, select: ({ rows }) => rows },
	)
}

export function usePlayerRanks(id: string): UseQueryResult<BoardRanks[]> {
	return useRouteQuery(getPlayerRanks, { params: { id } }, { select: ({ rows }) => rows })
}

export function useRatingBreakdown(
	id: string,
	board: Board,
): UseQueryResult<Answer<typeof getRatingBreakdown>> {
	return useRouteQuery(getRatingBreakdown, { params: { id }, query: board })
}

export function useRankHistory(
	id: string,
	board: Board,
): UseQueryResult<Answer<typeof getRankHistory>> {
	const query = { ...board, utcOffset: -new Date().getTimezoneOffset() }
	return useRouteQuery(getRankHistory, { params: { id }, query })
}

/** The second player of a list, for its leader, who has nobody ahead to be measured against. */
export function useRunnerUp(list: ListQuery): UseQueryResult<RankingRow | undefined> {
	return useRouteQuery(
		getRankings,
		{ query: { ...list, rank: 2, limit: 1 } },
		{ ...usePolling(), select: ({ rows }) => rows[0] },
	)
}
