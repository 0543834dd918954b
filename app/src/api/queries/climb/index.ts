import { getClimb, type Climb } from '@rhythm/core/contract/climb'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRouteQuery } from '@/api/route-hooks'
import type { ClimbTarget } from '@/stores/climb-targets'

/** The way to a list's target or, without one, past the next player. */
export function useClimb(
	list: ListQuery,
	target: ClimbTarget | undefined,
	options: { enabled?: boolean; refetchInterval?: number | false },
): UseQueryResult<Climb> {
	const goal =
		target && ('rank' in target.goal ? target.goal : { playerId: target.goal.player.id })
	return useRouteQuery(
		getClimb,
		{ query: { ...list, ...goal, since: target?.chosenAt } },
		options,
	)
}
