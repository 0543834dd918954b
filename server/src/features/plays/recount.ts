import { type SQL, sql } from 'drizzle-orm'
import { type Db, list, type Tx } from '#platform/database/db'
import { mendWrongRows } from '#platform/database/reconcile'
import { OWNERS_LOCK, packLock } from './pack-lock'
import { derivedArcadeBests, derivedAwards, derivedXp, mendBests } from './rebuild'

/** Works out locked players' bests, XP and awards again, from their plays that still count. */
export async function recountPlays(tx: Tx, playerIds: readonly string[]): Promise<void> {
	const players = (column: string): SQL => sql`${sql.raw(column)} = any(${list(playerIds)})`
	await mendWrongRows(tx, derivedXp(players))
	await mendWrongRows(tx, derivedAwards(players))
	await mendWrongRows(tx, derivedArcadeBests(players))
	await mendBests(tx, players)
}

/**
 * Waits for the pack's plays under way, holds back new ones, and queues all who have played it. The
 * idle update waits for a batch that holds a queued player, and so queues them again after it.
 */
export async function queuePackRecount(tx: Tx, packId: string): Promise<void> {
	await tx.rows(sql`select pg_advisory_xact_lock(${OWNERS_LOCK})`)
	await tx.rows(sql`select pg_advisory_xact_lock(${packLock(sql`${packId}::uuid`)})`)
	await tx.rows(sql`
		insert into pending_recounts (player_id)
		select distinct player_id from bests
		join charts on charts.id = chart_id join songs on songs.id = song_id
		where pack_id = ${packId} order by player_id
		on conflict (player_id) do update set player_id = excluded.player_id`)
}

export async function pendingRecountIds(db: Db, limit: number): Promise<string[]> {
	const rows = await db.rows<{ id: string }>(
		sql`select player_id as id from pending_recounts order by player_id limit ${limit}`,
	)
	return rows.map(({ id }) => id)
}

/** Takes locked players off the queue, and gives those that no other process had taken. */
export async function claimRecounts(tx: Tx, playerIds: readonly string[]): Promise<string[]> {
	const rows = await tx.rows<{ id: string }>(sql`
		delete from pending_recounts where player_id in (
			select player_id from pending_recounts where player_id = any(${list(playerIds)})
			order by player_id for update
		) returning player_id as id`)
	return rows.map(({ id }) => id)
}
