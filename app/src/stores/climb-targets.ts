import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { listKey } from '@/utils/list-key'
import { createAccountStore } from './account-store'

export type Goal = { player: Pick<PlayerCard, 'id' | 'displayName'> } | { rank: number }

/** Whom, or which rank, the player has chosen to chase on one list. */
export interface ClimbTarget {
	list: ListQuery
	goal: Goal
	chosenAt: string
	/** As the server last said. It is absent until the first answer. */
	reached?: boolean
}

export const useClimbTargets = createAccountStore<Partial<Record<string, ClimbTarget>>>(
	'climb-targets',
	{},
)

export function useClimbTarget(list: ListQuery): ClimbTarget | undefined {
	return useClimbTargets((targets) => targets[listKey(list)])
}

/** With no goal, the list goes back to aiming at the next player. */
export function chooseGoal(list: ListQuery, goal: Goal | null): void {
	const target = goal ? { list, goal, chosenAt: new Date().toISOString() } : undefined
	useClimbTargets.setState({ [listKey(list)]: target })
}

export function noteReached(target: ClimbTarget, reached: boolean): void {
	useClimbTargets.setState({ [listKey(target.list)]: { ...target, reached } })
}
