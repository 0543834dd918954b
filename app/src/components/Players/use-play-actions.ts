import type { ListedOrDeletedPlayer } from '@rhythm/core/contract/player'
import { showActions } from '@/components/common'
import { reportAction } from '@/components/Reports/report-sheet'
import { i18n } from '@/locales'
import { useMyId } from '@/stores/session'
import { usePlayerActions } from './use-player-actions'

/** Opens the sheet for a play's player, with Report for the play unless it is your own. */
export function usePlayActions(
	options?: Parameters<typeof usePlayerActions>[0],
): (playId: string, player: ListedOrDeletedPlayer) => void {
	const showPlayerActions = usePlayerActions(options)
	const myId = useMyId()
	return (playId, player) => {
		const { id } = player
		const actions = id === myId ? [] : [reportAction({ targetType: 'play', targetId: playId })]
		if (id === null) showActions({ title: i18n.t('rankings.deletedPlayer'), actions })
		else showPlayerActions({ ...player, id }, ...actions)
	}
}
