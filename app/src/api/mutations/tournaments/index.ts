import {
	enterTournament,
	getTournament,
	listTournaments,
	withdrawFromTournament,
} from '@rhythm/core/contract/tournaments'
import { useTranslation } from 'react-i18next'
import { useRouteMutation, type RouteMutation } from '@/api/route-hooks'
import { showToast } from '@/services/toast'

const refreshes = [getTournament, listTournaments]

export function useEnterTournament(): RouteMutation<typeof enterTournament> {
	const { t } = useTranslation()
	return useRouteMutation(enterTournament, {
		refreshes,
		onSuccess: () => showToast('success', t('compete.tournaments.entered')),
	})
}

export function useWithdrawFromTournament(): RouteMutation<typeof withdrawFromTournament> {
	const { t } = useTranslation()
	return useRouteMutation(withdrawFromTournament, {
		refreshes,
		onSuccess: () => showToast('info', t('compete.tournaments.withdrawn')),
	})
}
