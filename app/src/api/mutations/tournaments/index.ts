import {
	enterTournament,
	getTournament,
	listTournaments,
	withdrawFromTournament,
} from '@rhythm/core/contract/tournaments'
import { call } from '@/api/client'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

const refreshes = [getTournament, listTournaments]

export const registerForTournament = defineWrite({
	label: () => i18n.t('compete.tournaments.register'),
	send: (id: string) => call(enterTournament, { params: { id } }),
	refreshes,
	onDone: () => showToast('success', i18n.t('compete.tournaments.entered')),
})

export const leaveTournament = defineWrite({
	label: () => i18n.t('compete.tournaments.withdraw'),
	send: (id: string) => call(withdrawFromTournament, { params: { id } }),
	refreshes,
	onDone: () => showToast('info', i18n.t('compete.tournaments.withdrawn')),
})
