import type { Board, Scope } from '@rhythm/core/contract/rankings'
import { createAccountStore } from './account-store'

export interface Place {
	country: string
	/** Empty while none is chosen, and for a country that has none. */
	region: string
}

export interface RankingFilters extends Board {
	scope: Scope
	/** Null for the player's own, so that the lists follow a move. */
	place: Place | null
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
