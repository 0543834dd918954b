import type { Tournament } from '@rhythm/core/contract/tournaments'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryList, TabSwipe, TopTabs } from '@/components/common'
import { useMyId } from '@/stores/session'
import { emptyTab } from './empty-tab'
import { EntrantRow } from './entrant-row'
import { MatchCard } from './match-card'
import { RoundBar } from './round-bar'
import {
	currentRound,
	openingTab,
	rowsOfTab,
	TOURNAMENT_TABS,
	type BracketView,
	type TournamentTab,
} from './tab-rows'
import { TournamentHead } from './tournament-head'

interface TournamentTabsProps {
	tournament: Tournament
	query: UseQueryResult<Tournament>
}

/** One list serves all three tabs, so that the head scrolls away and leaves a small phone room. */
export function TournamentTabs({ tournament, query }: TournamentTabsProps): ReactElement {
	const { t } = useTranslation()
	const myId = useMyId()
	const [chosenTab, setTab] = useState<TournamentTab>()
	const [chosenView, setView] = useState<BracketView>()
	const tab = chosenTab ?? openingTab(tournament)
	const view = chosenView ?? currentRound(tournament)
	const tabs = TOURNAMENT_TABS.map((value) => ({
		value,
		label: t(`compete.tournaments.tabs.${value}`),
	}))
	return (
		<TabSwipe values={TOURNAMENT_TABS} value={tab} onChange={setTab}>
			<QueryList
				testID='tournament'
				query={query}
				rows={rowsOfTab(tournament, tab, view, myId)}
				keyExtractor={({ key }) => key}
				getItemType={(row) => ('match' in row ? 'match' : 'entrant')}
				renderRow={(row) =>
					'match' in row ? (
						<MatchCard tournament={tournament} match={row.match} />
					) : (
						<EntrantRow
							tournament={tournament}
							entry={row.entry}
							rank={row.rank}
							placed={tab === 'results'}
						/>
					)
				}
				empty={emptyTab(t, tournament, tab)}
				ListHeaderComponent={
					<>
						<TournamentHead tournament={tournament} />
						<TopTabs
							testID='tournament-tab'
							tabs={tabs}
							value={tab}
							onChange={setTab}
						/>
						{tab === 'bracket' && tournament.matches.length > 0 && (
							<RoundBar tournament={tournament} view={view} onChange={setView} />
						)}
					</>
				}
			/>
		</TabSwipe>
	)
}
