import { useNavigation } from '@react-navigation/native'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { readRelation } from '@/api/queries/friends'
import { chooseGoal } from '@/stores/climb-targets'
import { useRankingFilters } from '@/stores/ranking-filters'

/** The board of the Rankings tab, in a scope that is sure to hold both players. */
function sharedList(playerId: string): ListQuery {
	const { type, padOnly, scope } = useRankingFilters.getState()
	const amongFriends = scope === 'friends' && readRelation(playerId).relation === 'friend'
	return { type, padOnly, scope: amongFriends ? 'friends' : 'world' }
}

/** Makes a player the target of a list, and opens the plan. Give the list if they were seen on one. */
export function usePassPlayer(): (player: PlayerCard, list?: ListQuery) => void {
	const navigation = useNavigation()
	return ({ id, displayName }, seenOn) => {
		const list = seenOn ?? sharedList(id)
		chooseGoal(list, { player: { id, displayName } })
		navigation.navigate('Climb', { list })
	}
}
