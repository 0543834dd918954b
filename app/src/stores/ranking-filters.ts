import type { Board, Scope } from '@rhythm/core/contract/rankings'
import { createAccountStore } from './account-store'

export interface Place {
	country: string
	/** Empty while none is chosen, and for a country that has none. */
	region: string
}

/** It is forgotten when the player moves from `home`, where they lived when they chose it. */
interface ChosenPlace extends Place {
	home?: Place
}

export function isSamePlace(one: Place, other: Place): boolean {
	return one.country === other.country && one.region === other.region
}

export interface RankingFilters extends Board {
	scope: Scope
	/** Null for the player's own, so that the lists follow a move. */
	place: ChosenPlace | null
}

export const useRankingFilters = createAccountStore<RankingFilters>('ranking-filters', {
	type: 'all',
	padOnly: false,
	scope: 'world',
	place: null,
})

export function setRankingFilters(change: Partial<RankingFilters>): void {
	useRankingFilters.setState(change)
}
