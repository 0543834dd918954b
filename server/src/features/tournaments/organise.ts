import type { ServedAnswer } from '@rhythm/core/contract/route'
import {
	type createTournament,
	TOURNAMENT_STATUSES,
	type TournamentDetails,
} from '@rhythm/core/contract/tournaments'
import { eq, sql } from 'drizzle-orm'
import { type Db, list, only, type Tx } from '#platform/database/db'
import { invalidInput, Refusal } from '#platform/refusal'
import { TITLED_CHARTS } from '#queries/charts'
import { tournaments } from '#schema/tournaments'
import { SUMMARY } from './list'
import { reviseTournament, type TournamentRow } from './lock'
import { countUndecided, createMatches } from './matches'
import { seedEntries } from './qualifiers'

type Summary = ServedAnswer<typeof createTournament>

async function requirePlayable(db: Db, chartIds: string[]): Promise<void> {
	const playable = await db.rows<{ id: string }>(sql`
		select charts.id from ${TITLED_CHARTS}
		where charts.id = any(${list(chartIds)}) and packs.status = 'published'`)
	const unknown = chartIds.find((id) => !playable.some((chart) => chart.id === id))
	if (unknown) throw invalidInput('chartIds', `No published chart has the id ${unknown}.`)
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
	const { status, chartIds } = await reviseTournament(tx, id)
	if (changes.chartIds && changes.chartIds.join() !== chartIds.join()) {
		if (status !== 'announced' && status !== 'registration')
			throw new Refusal(
				409,
				'charts_fixed',
				'The charts are fixed once qualifiers open.',
				'chartIds',
			)
		await requirePlayable(tx, changes.chartIds)
	}
	return save(tx, id, changes)
}

export async function moveTournamentOn(tx: Tx, id: string): Promise<Summary> {
	const current = await reviseTournament(tx, id)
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
	return save(tx, id, { status })
}
