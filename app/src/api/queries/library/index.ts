import {
	getPack,
	getSong,
	listCharts,
	listPacks,
	type FoundChart,
	type ListedPack,
	type PackDetail,
	type SongDetail,
	type Source,
} from '@rhythm/core/contract/library'
import {
	getPackReview,
	getReviewNotes,
	listMyPacks,
	listPendingPacks,
	type ReviewNotes,
	type SharedPack,
	type SharedPackSummary,
} from '@rhythm/core/contract/pack-sharing'
import type { RouteInput } from '@rhythm/core/contract/route'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { SHORT_LIVED, usePagedQuery, useRouteQuery } from '@/api/route-hooks'

type ChartQuery = RouteInput<typeof listCharts>['query']

export function usePacks(search: string, source?: Source): UseInfiniteQueryResult<ListedPack[]> {
	return usePagedQuery(listPacks, { query: { search, source } }, search ? SHORT_LIVED : undefined)
}

export function usePack(id: string): UseQueryResult<PackDetail> {
	return useRouteQuery(getPack, { params: { id } })
}

export function useSong(id: string): UseQueryResult<SongDetail> {
	return useRouteQuery(getSong, { params: { id } })
}

export function useCharts(query: ChartQuery): UseInfiniteQueryResult<FoundChart[]> {
	return usePagedQuery(listCharts, { query })
}

export function useMyPacks(): UseInfiniteQueryResult<SharedPackSummary[]> {
	return usePagedQuery(listMyPacks, { query: {} })
}

export function usePendingPacks(): UseInfiniteQueryResult<SharedPackSummary[]> {
	return usePagedQuery(listPendingPacks, { query: {} }, SHORT_LIVED)
}

export function usePendingPackCount(): number | undefined {
	return useRouteQuery(listPendingPacks, { query: { limit: 1 } }, SHORT_LIVED).data?.total
}

export function useReviewNotes(id: string, enabled: boolean): UseQueryResult<ReviewNotes> {
	return useRouteQuery(getReviewNotes, { params: { id } }, { ...SHORT_LIVED, enabled })
}

export function usePackReview(id: string): UseQueryResult<SharedPack> {
	return useRouteQuery(getPackReview, { params: { id } }, SHORT_LIVED)
}
