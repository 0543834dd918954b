import { listAwards, type Award } from '@rhythm/core/contract/awards'
import type { UseQueryResult } from '@tanstack/react-query'
import { KEPT_LIVE, useRouteQuery } from '@/api/route-hooks'

export function useAwards(playerId: string): UseQueryResult<Award[]> {
	return useRouteQuery(
		listAwards,
		{ params: { id: playerId } },
		{ ...KEPT_LIVE, select: ({ rows }) => rows },
	)
}
