import {
	getArcade,
	getArcadeBoard,
	listArcadeBoards,
	listArcades,
	type ArcadeDetails,
	type ListedArcade,
	type LocalRecord,
} from '@rhythm/core/contract/arcades'
import type { Answer, RouteInput } from '@rhythm/core/contract/route'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { SHORT_LIVED, usePagedQuery, usePolling, useRouteQuery } from '@/api/route-hooks'

export function useArcades(
	query: RouteInput<typeof listArcades>['query'],
): UseInfiniteQueryResult<ListedArcade[]> {
	return usePagedQuery(listArcades, { query }, query.search ? SHORT_LIVED : undefined)
}

export function useArcade(id: string): UseQueryResult<ArcadeDetails> {
	return useRouteQuery(getArcade, { params: { id } }, usePolling())
}

export function useArcadeBoards(id: string): UseInfiniteQueryResult<LocalRecord[]> {
	return usePagedQuery(listArcadeBoards, { params: { id }, query: {} }, usePolling())
}

export function useArcadeBoard(
	id: string,
	chartId: string,
): UseQueryResult<Answer<typeof getArcadeBoard>> {
	return useRouteQuery(getArcadeBoard, { params: { id, chartId } }, usePolling())
}
