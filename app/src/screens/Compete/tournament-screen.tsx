import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTournament } from '@/api/queries/tournaments'
import { QueryState } from '@/components/common'
import { OwnEntry } from '@/components/Tournaments/own-entry'
import { TournamentTabs } from '@/components/Tournaments/tournament-tabs'

export function TournamentScreen({
	route,
}: StaticScreenProps<{ tournamentId: string }>): ReactElement {
	const query = useTournament(route.params.tournamentId)
	if (!query.data) return <QueryState query={query} />
	return (
		<>
			<TournamentTabs tournament={query.data} query={query} />
			{query.data.status === 'qualifiers' && <OwnEntry tournament={query.data} />}
		</>
	)
}
