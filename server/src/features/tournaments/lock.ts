import { eq, sql } from 'drizzle-orm'
import { list, type Tx } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { tournaments } from '#schema/tournaments'

export type TournamentRow = typeof tournaments.$inferSelect

/** A suspended entrant is left out, unless they already have a place in the bracket. */
export const IS_SHOWN = sql.raw('(active or seed is not null)')

/** Every change starts here. A flow takes this lock after its players', and before rank counters. */
export async function tryReviseTournament(tx: Tx, id: string): Promise<TournamentRow | undefined> {
	const [tournament] = await tx
		.update(tournaments)
		.set({ revision: sql`revision + 1` })
		.where(eq(tournaments.id, id))
		.returning()
	return tournament
}

export async function reviseTournament(tx: Tx, id: string): Promise<TournamentRow> {
	const tournament = await tryReviseTournament(tx, id)
	if (!tournament) throw notFound('tournament')
	return tournament
}

export async function recountEntrants(tx: Tx, tournamentIds: readonly string[]): Promise<void> {
	await tx.rows(sql`
		update tournaments set entrant_count = (
			select count(*) from entries where tournament_id = tournaments.id and ${IS_SHOWN}
		) where id = any(${list(tournamentIds)})`)
}
