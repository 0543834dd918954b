import type { Tournament } from '@rhythm/core/contract/tournaments'
import type { TFunction } from 'i18next'
import type { EmptyStateProps } from '@/components/common'
import { isDrawn, type TournamentTab } from './tab-rows'

/** Why a tab has no rows. */
export function emptyTab(
	t: TFunction,
	tournament: Tournament,
	tab: TournamentTab,
): EmptyStateProps {
	if (tab === 'qualifiers') {
		const hints: Partial<Record<Tournament['status'], string>> = {
			announced: t('compete.tournaments.registrationLater'),
			registration: t('compete.tournaments.registerFirst'),
		}
		const title = t('compete.tournaments.noEntrants')
		return { icon: 'account-group-outline', title, hint: hints[tournament.status] }
	}
	const tooFew = isDrawn(tournament) && tournament.matches.length === 0
	const pending = tab === 'bracket' ? 'noBracket' : 'noResults'
	const reason = tooFew ? 'tooFew' : pending
	return {
		icon: tab === 'bracket' ? 'tournament' : 'trophy-outline',
		title: t(`compete.tournaments.${reason}`),
		hint: t(`compete.tournaments.${reason}Hint`),
	}
}
