import type { ServedAnswer } from '@rhythm/core/contract/route'
import {
	type createTournament,
	TOURNAMENT_STATUSES,
	type TournamentDetails,
	type TournamentStatus,
} from '@rhythm/core/contract/tournaments'
import { eq, sql } from 'drizzle-orm'
import { type Db, list, only, type Tx } from '#platform/database/db'
import { invalidInput, Refusal } from '#platform/refusal'
import { TITLED_CHARTS } from '#queries/charts'
import { entries, matches, tournaments } from '#schema/tournaments'
import { SUMMARY } from './list'
import { reviseTournament, type TournamentRow } from './lock'
import { countUndecided, createMatches } from './matches'
import { seedEntries } from './qualifiers'

type Summary = ServedAnswer<typeof createTournament>

async function requirePlayable(db: Db, chartIds: string[]): Promise<void> {
	const playable = await db.rows<{ id: string; countsAs: string }>(sql`
		select charts.id, counts_as as "countsAs" from ${TITLED_CHARTS}
		where charts.id = any(${list(chartIds)})`)
	const unknown = chartIds.find((id) => !playable.some((chart) => chart.id === id))
	if (unknown) throw invalidInput('chartIds', `No published chart has the id ${unknown}.`)
	const twin = playable.find((chart, index) =>
		playable.slice(0, index).some(({ countsAs }) => countsAs === chart.countsAs),
	)
	if (twin) throw invalidInput('chartIds', `${twin.id} is a copy of another chart in the list.`)
}

async function save(tx: Tx, id: string, changes: Partial<TournamentRow>): Promise<Summary> {
	return only(
		await tx
			.update(tournaments)
			.set({ id, ...changes })
			.where(eq(tournaments.id, id))
			.returning(SUMMARY),
	)
}

export async function announceTournament(db: Db, details: TournamentDetails): Promise<Summary> {
	await requirePlayable(db, details.chartIds)
	return only(await db.insert(tournaments).values(details).returning(SUMMARY))
}

export async function changeTournament(
	tx: Tx,
	id: string,
	changes: Partial<TournamentDetails>,
): Promise<Summary> {
	const current = await reviseTournament(tx, id)
	const { chartIds = current.chartIds, padOnly = current.padOnly } = changes
	const chartsChange = chartIds.join() !== current.chartIds.join()
	const rulesAreFixed = current.status !== 'announced' && current.status !== 'registration'
	if (rulesAreFixed && (chartsChange || padOnly !== current.padOnly))
		throw new Refusal(
			409,
			'charts_fixed',
			'The charts and the pad-only rule are fixed once qualifiers open.',
			chartsChange ? 'chartIds' : 'padOnly',
		)
	if (chartsChange) await requirePlayable(tx, chartIds)
	return save(tx, id, changes)
}

/** A finished bracket is its players' history, so it stays. */
export async function removeTournament(tx: Tx, id: string): Promise<void> {
	const { status } = await reviseTournament(tx, id)
	const removed = await tx.delete(matches).where(eq(matches.tournamentId, id)).returning()
	if (status === 'finished' && removed.length > 0)
		throw new Refusal(409, 'tournament_finished', 'This tournament has its final results.')
	await tx.delete(entries).where(eq(entries.tournamentId, id))
	await tx.delete(tournaments).where(eq(tournaments.id, id))
}

export async function moveTournamentOn(
	tx: Tx,
	id: string,
	from: TournamentStatus | undefined,
	now: Date,
): Promise<Summary> {
	const current = await reviseTournament(tx, id)
	if (from && from !== current.status) {
		const message = `Its status is ${current.status}, not ${from}. Nothing was changed.`
		throw new Refusal(409, 'status_changed', message, 'from')
	}
	const status = TOURNAMENT_STATUSES[TOURNAMENT_STATUSES.indexOf(current.status) + 1]
	if (!status) throw new Refusal(409, 'tournament_finished', 'This tournament has finished.')
	if (status === 'bracket') await createMatches(tx, id, await seedEntries(tx, id))
	const undecided = status === 'finished' ? await countUndecided(tx, id) : 0
	if (undecided > 0)
		throw new Refusal(
			409,
			'matches_undecided',
			`Matches without a winner: ${undecided}. Enter those first.`,
		)
	return save(tx, id, status === 'qualifiers' ? { status, qualifiersOpenedAt: now } : { status })
}
