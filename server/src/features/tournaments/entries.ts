import { MAX_ENTRANTS } from '@rhythm/core/contract/tournaments'
import { and, eq } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { entries } from '#schema/tournaments'
import { recountEntrants, reviseTournament, type TournamentRow } from './lock'

async function reviseOpenTournament(tx: Tx, id: string): Promise<TournamentRow> {
	const tournament = await reviseTournament(tx, id)
	if (tournament.status !== 'registration')
		throw new Refusal(409, 'registration_closed', 'Registration is not open.')
	return tournament
}

export async function addEntry(tx: Tx, tournamentId: string, playerId: string): Promise<void> {
	const { revision } = await reviseOpenTournament(tx, tournamentId)
	await tx
		.insert(entries)
		.values({ tournamentId, playerId, reached: revision })
		.onConflictDoNothing()
	// Suspended entrants count too: they may come back.
	if ((await tx.$count(entries, eq(entries.tournamentId, tournamentId))) > MAX_ENTRANTS)
		throw new Refusal(409, 'tournament_full', 'This tournament is full.')
	await recountEntrants(tx, [tournamentId])
}

export async function removeEntry(tx: Tx, tournamentId: string, playerId: string): Promise<void> {
	await reviseOpenTournament(tx, tournamentId)
	await tx
		.delete(entries)
		.where(and(eq(entries.tournamentId, tournamentId), eq(entries.playerId, playerId)))
	await recountEntrants(tx, [tournamentId])
}
