import {
	listModeratorActions,
	listReports,
	listSuspensions,
	type ModeratorAction,
	type OpenReport,
	type Suspension,
} from '@rhythm/core/contract/reports'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { SHORT_LIVED, usePagedQuery } from '@/api/route-hooks'

/** These hold other people's private messages, so they are never saved on the phone. */
const UNKEPT = { ...SHORT_LIVED, gcTime: 0 }

export function useOpenReports(): UseInfiniteQueryResult<OpenReport[]> {
	return usePagedQuery(listReports, { query: {} }, UNKEPT)
}

export function useSuspensions(): UseInfiniteQueryResult<Suspension[]> {
	return usePagedQuery(listSuspensions, { query: {} }, UNKEPT)
}

export function useModeratorActions(): UseInfiniteQueryResult<ModeratorAction[]> {
	return usePagedQuery(listModeratorActions, { query: {} }, UNKEPT)
}
