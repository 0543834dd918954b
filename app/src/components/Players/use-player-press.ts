import { useNavigation } from '@react-navigation/native'
import type { ListedOrDeletedPlayer } from '@rhythm/core/contract/player'
import { usePlayerActions } from './use-player-actions'

/** What pressing a player's row does. A deleted or unnamed player's row does nothing. */
export function usePlayerPress(
	player: ListedOrDeletedPlayer | undefined,
): { onPress: () => void; onLongPress: () => void } | undefined {
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions()
	if (!player?.id) return undefined
	const { id } = player
	return {
		onPress: () => navigation.navigate('Profile', { playerId: id }),
		onLongPress: () => showPlayerActions({ ...player, id }),
	}
}
