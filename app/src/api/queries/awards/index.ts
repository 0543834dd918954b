import { listAwards, type Award } from '@rhythm/core/contract/awards'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRouteQuery } from '@/api/route-hooks'

export function useAwards(playerId: string): UseQueryResult<Award[]> {
	return useRouteQuery(listAwards, { params: { id: playerId } }, { select: ({ rows }) => rows })
}
