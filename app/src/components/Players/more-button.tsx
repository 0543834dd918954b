import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/common'
import { usePlayerActions } from './use-player-actions'

/** The visible way to what a long press on the row opens. */
export function MoreButton({ player }: { player: PlayerCard }): ReactElement {
	const { t } = useTranslation()
	const showPlayerActions = usePlayerActions()
	return (
		<IconButton
			testID={`more-${player.id}`}
			icon='dots-vertical'
			tone='muted'
			label={t('players.more', { name: player.displayName })}
			onPress={() => showPlayerActions(player)}
		/>
	)
}
