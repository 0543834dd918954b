import { sql } from 'drizzle-orm'
import { list, type Tx } from '#platform/database/db'
import { recountEntrants, tryReviseTournament } from './lock'
import { settleMatches } from './matches'
import { scoreEntries } from './qualifiers'

/** A seeded entry keeps its score and its place in the bracket, tied to no player and no play. */
async function forgetDeleted(tx: Tx, entryIds: readonly string[]): Promise<void> {
	await tx.rows(sql`
		with gone as (
			select entries.id, seed from entries join users on users.id = player_id
			where entries.id = any(${list(entryIds)}) and users.status = 'deleted'
		), unseeded as (
			delete from entries where id in (select id from gone where seed is null)
		), unlinked as (
			delete from qualifier_plays where entry_id in (select id from gone where seed is not null)
		)
		update entries set player_id = null where id in (select id from gone where seed is not null)`)
}

/** For locked players who were suspended, restored or deleted, or whose plays stopped counting. */
export async function reviewEntrants(tx: Tx, playerIds: readonly string[]): Promise<void> {
	const theirs = await tx.rows<{ id: string; tournamentId: string }>(sql`
		select id, tournament_id as "tournamentId" from entries
		where player_id = any(${list(playerIds)}) order by tournament_id`)
	if (theirs.length === 0) return
	const entryIds = theirs.map(({ id }) => id)
	const tournamentIds = [...new Set(theirs.map(({ tournamentId }) => tournamentId))]
	// One of them may be cancelled while this waits for its lock.
	const revised = []
	for (const id of tournamentIds) revised.push(await tryReviseTournament(tx, id))

	await tx.rows(sql`
		update entries set active = users.status = 'active'
		from users where users.id = player_id and entries.id = any(${list(entryIds)})`)
	await scoreEntries(tx, entryIds)
	await forgetDeleted(tx, entryIds)
	await recountEntrants(tx, tournamentIds)
	for (const tournament of revised)
		if (tournament?.status === 'bracket') await settleMatches(tx, tournament.id)
}
