import { MAX_ENTRANTS, type Tournament } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { leaveTournament, registerForTournament } from '@/api/mutations/tournaments'
import { useIsWriting } from '@/api/write'
import { Button, Text } from '@/components/common'
import { useMyId } from '@/stores/session'

export function EntryButton({ tournament }: { tournament: Tournament }): ReactElement {
	const { t } = useTranslation()
	const myId = useMyId()
	const registering = useIsWriting(registerForTournament, (id) => id === tournament.id)
	const leaving = useIsWriting(leaveTournament, (id) => id === tournament.id)

	if (tournament.entries.some(({ player }) => player.id === myId)) {
		return (
			<Button
				writes
				testID='withdraw'
				icon='account-minus-outline'
				tone='danger'
				label={t('compete.tournaments.withdraw')}
				busy={leaving}
				onPress={() => leaveTournament(tournament.id)}
			/>
		)
	}
	if (tournament.entrantCount >= MAX_ENTRANTS)
		return <Text color='$muted'>{t('errors.tournament_full')}</Text>
	return (
		<Button
			writes
			testID='register'
			variant='filled'
			icon='account-plus-outline'
			label={t('compete.tournaments.register')}
			busy={registering}
			onPress={() => registerForTournament(tournament.id)}
		/>
	)
}
