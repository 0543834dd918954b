import { useNavigation } from '@react-navigation/native'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { Avatar, Row, type RowProps } from '@/components/common'
import { usePlayerActions } from './use-player-actions'

interface PlayerRowProps extends Omit<RowProps, 'title' | 'leading'> {
	player: PlayerCard
	online?: boolean
}

/** A tap opens the profile, and a long press the player's actions. */
export function PlayerRow({ player, online, ...row }: PlayerRowProps): ReactElement {
	const navigation = useNavigation()
	const showPlayerActions = usePlayerActions()
	return (
		<Row
			title={player.displayName}
			leading={<Avatar player={player} online={online} />}
			onPress={() => navigation.navigate('Profile', { playerId: player.id })}
			onLongPress={() => showPlayerActions(player)}
			{...row}
		/>
	)
}
