import { type SQL, sql } from 'drizzle-orm'
import { type Db, list, type Tx } from '#platform/database/db'
import { mendWrongRows } from '#platform/database/reconcile'
import { holdChartsSteady } from './counting-lock'
import { derivedArcadeBests, derivedAwards, derivedXp, mendBests } from './rebuild'

/** A batch is small, so that it keeps its players' plays, and the embedded database, for a moment only. */
export const RECOUNT_BATCH = { players: 100, plays: 500 }

/** Works out locked players' bests, XP and awards again, from their plays that still count. */
export async function recountPlays(tx: Tx, playerIds: readonly string[]): Promise<void> {
	const players = (column: string): SQL => sql`${sql.raw(column)} = any(${list(playerIds)})`
	// A copy may have been played before it was found to be a twin.
	await tx.rows(sql`
		update plays set chart_id = (select counts_as from charts where id = chart_id)
		where ${players('player_id')} and (select counts_as from charts where id = chart_id) <> chart_id`)
	await mendWrongRows(tx, derivedXp(players))
	await mendWrongRows(tx, derivedAwards(players))
	await mendWrongRows(tx, derivedArcadeBests(players))
	await mendBests(tx, players)
}

/** Queues all who have played these charts. Call `holdBackPlays` first. */
export async function queueRecounts(tx: Tx, chartIds: readonly string[]): Promise<void> {
	if (chartIds.length === 0) return
	await tx.rows(sql`
		insert into pending_recounts (player_id)
		select distinct player_id from plays where chart_id = any(${list(chartIds)})
		on conflict do nothing`)
}

/** The next batch. A player with more plays than a batch holds is recounted alone. */
export async function pendingRecountIds(db: Db): Promise<string[]> {
	const rows = await db.rows<{ id: string }>(sql`
		select id from (
			select next.player_id as id, sum(played) over (order by next.player_id) - played as plays_before
			from (select player_id from pending_recounts order by player_id limit ${RECOUNT_BATCH.players}) as next,
				lateral (select count(*) as played from plays where player_id = next.player_id) as theirs
		) as waiting where plays_before < ${RECOUNT_BATCH.plays}`)
	return rows.map(({ id }) => id)
}

/** Takes locked players off the queue, and gives those that no other process had taken. */
export async function claimRecounts(tx: Tx, playerIds: readonly string[]): Promise<string[]> {
	await holdChartsSteady(tx)
	const rows = await tx.rows<{ id: string }>(sql`
		delete from pending_recounts where player_id = any(${list(playerIds)}) returning player_id as id`)
	return rows.map(({ id }) => id)
}
