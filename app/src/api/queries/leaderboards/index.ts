import { getLeaderboard } from '@rhythm/core/contract/plays'
import type { Scope } from '@rhythm/core/contract/rankings'
import type { Answer } from '@rhythm/core/contract/route'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRouteQuery } from '@/api/route-hooks'

export function useLeaderboard(
	id: string,
	query: { scope: Scope; padOnly: boolean },
): UseQueryResult<Answer<typeof getLeaderboard>> {
	return useRouteQuery(getLeaderboard, { params: { id }, query })
}
