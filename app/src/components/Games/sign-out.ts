import type { GameSession } from '@rhythm/core/contract/game-sign-in'
import { cutOffGame, signOutOfGame } from '@/api/mutations/games'
import { askToConfirm } from '@/components/common'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

/** "This wasn't me". It asks first, since it can lose the player's own unsent scores. */
export function askToCutOff(game: GameSession): void {
	askToConfirm({
		title: i18n.t('results.game.notMeTitle', { device: game.device.name }),
		message: i18n.t('results.game.notMeMessage'),
		confirmLabel: i18n.t('results.game.cutOff'),
		destructive: true,
		onConfirm: () => cutOffGame(game),
	})
}

/** It takes one tap and asks nothing, since someone is next in the queue. */
export function signOut(game: GameSession): void {
	signOutOfGame(game, {
		onDone: () =>
			showToast('success', i18n.t('results.game.signedOutOf', { device: game.device.name }), {
				label: i18n.t('results.game.notMe'),
				onPress: () => askToCutOff(game),
			}),
	})
}
