import { endGameSession, listGameSessions } from '@rhythm/core/contract/game-sign-in'
import { useRouteMutation, type RouteMutation } from '@/api/route-hooks'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export function useEndGameSession(deviceName: string): RouteMutation<typeof endGameSession> {
	return useRouteMutation(endGameSession, {
		refreshes: [listGameSessions],
		onSuccess: () => showToast('success', i18n.t('home.signedOutOf', { device: deviceName })),
	})
}
