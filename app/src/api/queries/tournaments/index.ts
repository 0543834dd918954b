import type { Answer } from '@rhythm/core/contract/route'
import {
	getTournament,
	listQualifierScores,
	listTournaments,
	type ListedTournament,
	type Tournament,
} from '@rhythm/core/contract/tournaments'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { usePagedQuery, usePolling, useRouteQuery } from '@/api/route-hooks'

export function useTournaments(): UseInfiniteQueryResult<ListedTournament[]> {
	return usePagedQuery(listTournaments, { query: {} }, usePolling())
}

export function useTournament(id: string): UseQueryResult<Tournament> {
	return useRouteQuery(getTournament, { params: { id } }, usePolling())
}

export function useQualifierScores(id: string): UseQueryResult<Answer<typeof listQualifierScores>> {
	return useRouteQuery(listQualifierScores, { params: { id } }, usePolling())
}
