import {
	endGameSession,
	listGameSessions,
	revokeGameSession,
	type GameSession,
} from '@rhythm/core/contract/game-sign-in'
import { getNowPlaying } from '@rhythm/core/contract/results'
import { call } from '@/api/client'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export const signOutOfGame = defineWrite({
	label: ({ device }: GameSession) => i18n.t('results.game.signOutOf', { device: device.name }),
	send: ({ id }) => call(endGameSession, { params: { id } }),
	refreshes: [listGameSessions, getNowPlaying],
})

/** Signs out too, and refuses the plays that the game has yet to send. */
export const cutOffGame = defineWrite({
	label: ({ device }: GameSession) => i18n.t('results.game.signOutOf', { device: device.name }),
	send: ({ id }) => call(revokeGameSession, { params: { id } }),
	refreshes: [listGameSessions, getNowPlaying],
	onDone: (_, { device }) =>
		showToast('success', i18n.t('results.game.wasCutOff', { device: device.name })),
})
