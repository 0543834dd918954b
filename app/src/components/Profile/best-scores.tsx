import type { PlayerCard } from '@rhythm/core/contract/player'
import type { PlayerBest } from '@rhythm/core/contract/plays'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { BestRow, type EmptyStateProps } from '@/components/common'
import { usePlayActions } from '@/components/Players/use-play-actions'
import { useMyId } from '@/stores/session'

export function noScores(t: TFunction): EmptyStateProps {
	return {
		icon: 'music-note-outline',
		title: t('players.noScores'),
		hint: t('players.noScoresHint'),
	}
}

/** A long press on another player's score offers to report it. */
export function PlayerBestRow({
	best,
	player,
}: {
	best: PlayerBest
	player: PlayerCard
}): ReactElement {
	const showPlayActions = usePlayActions({ onProfile: true })
	const mine = useMyId() === player.id
	return (
		<BestRow
			best={best}
			onLongPress={mine ? undefined : () => showPlayActions(best.playId, player)}
		/>
	)
}
