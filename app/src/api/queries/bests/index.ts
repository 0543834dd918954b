import { listPlayerBests, type PlayerBest } from '@rhythm/core/contract/plays'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { usePagedQuery } from '@/api/route-hooks'

export function usePlayerBests(
	playerId: string,
	enabled = true,
): UseInfiniteQueryResult<PlayerBest[]> {
	return usePagedQuery(listPlayerBests, { params: { id: playerId }, query: {} }, { enabled })
}
