import type { Entry, Match, Tournament } from '@rhythm/core/contract/tournaments'

export const TOURNAMENT_TABS = ['qualifiers', 'bracket', 'results'] as const
export type TournamentTab = (typeof TOURNAMENT_TABS)[number]

/** A round's number, or the viewer's matches in every round. */
export type BracketView = number | 'path'

type EntryRow = { key: string; entry: Entry; rank: number | null }
type TabRow = EntryRow | { key: string; match: Match }

export function isDrawn({ status }: Tournament): boolean {
	return status === 'bracket' || status === 'finished'
}

export function openingTab(tournament: Tournament): TournamentTab {
	if (!isDrawn(tournament)) return 'qualifiers'
	return tournament.status === 'bracket' ? 'bracket' : 'results'
}

export function lastRound({ matches }: Tournament): number {
	return matches[matches.length - 1]?.round ?? 0
}

/** The first round with a match still to play, or else the final. */
export function currentRound(tournament: Tournament): number {
	const open = tournament.matches.find(({ winnerSeed }) => winnerSeed === null)
	return open?.round ?? lastRound(tournament)
}

export function playsIn(match: Match, playerId: string | undefined): boolean {
	return match.playerA === playerId || match.playerB === playerId
}

export function standings(tournament: Tournament): EntryRow[] {
	return tournament.entries.map((entry, index) => {
		const place = entry.qualifierScore === null ? null : index + 1
		const key = entry.player.id ?? `seed-${entry.seed}`
		return { key, entry, rank: isDrawn(tournament) ? entry.seed : place }
	})
}

function results({ entries }: Tournament): TabRow[] {
	if (!entries.some(({ placing }) => placing === 1)) return []
	return entries
		.flatMap((entry) =>
			entry.placing ? { key: `placed-${entry.seed}`, entry, rank: entry.placing } : [],
		)
		.sort((a, b) => a.rank - b.rank || Number(a.entry.seed) - Number(b.entry.seed))
}

export function rowsOfTab(
	tournament: Tournament,
	tab: TournamentTab,
	view: BracketView,
	myId: string | undefined,
): TabRow[] {
	if (tab === 'qualifiers') return standings(tournament)
	if (tab === 'results') return results(tournament)
	return tournament.matches
		.filter((match) => (view === 'path' ? playsIn(match, myId) : match.round === view))
		.map((match) => ({ key: match.id, match }))
}
