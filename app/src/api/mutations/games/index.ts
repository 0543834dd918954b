import {
	endGameSession,
	listGameSessions,
	type GameSession,
} from '@rhythm/core/contract/game-sign-in'
import { call } from '@/api/client'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export const signOutOfGame = defineWrite({
	label: ({ device }: GameSession) => i18n.t('home.signOutOf', { device: device.name }),
	send: ({ id }) => call(endGameSession, { params: { id } }),
	refreshes: [listGameSessions],
	onDone: (_, { device }) =>
		showToast('success', i18n.t('home.signedOutOf', { device: device.name })),
})
