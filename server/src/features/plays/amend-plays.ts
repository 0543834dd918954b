import { eq, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { arcadeBests, awards, bests, pendingRecounts, plays, progress } from '#schema/plays'
import { audienceOnceDeleted } from '#visibility/activity'
import { holdChartsSteady } from './counting-lock'
import { LOCAL_PLACES } from './counting-sql'
import { COUNTED_COLUMNS, countScores } from './score-counts'

export async function ownerOfPlay(db: Db, playId: string): Promise<string> {
	const [play] = await db.select().from(plays).where(eq(plays.id, playId))
	if (!play) throw notFound('play')
	return play.playerId
}

export async function markPlayHidden(tx: Tx, playId: string): Promise<void> {
	await tx.update(plays).set({ hidden: true }).where(eq(plays.id, playId))
}

/** Takes a player off the chart leaderboards and arcade boards, or puts them back. */
export async function setBestsListed(tx: Tx, playerId: string, listed: boolean): Promise<void> {
	await tx.update(arcadeBests).set({ listed }).where(eq(arcadeBests.playerId, playerId))
	const moves = sql`select ${COUNTED_COLUMNS}, case when listed then 1 else -1 end from changed`
	await tx.rows(sql`
		with changed as (
			update bests set listed = ${listed} where player_id = ${playerId} and listed <> ${listed}
			returning *
		) ${countScores(moves)}`)
}

/** Moves a locked player's bests to the local leaderboards that their profile now puts them on, if any. */
export async function moveBests(tx: Tx, playerId: string): Promise<void> {
	// Beside its own update, the statement still sees the bests as they were.
	const moves = sql`
		select ${COUNTED_COLUMNS}, 1 from moved where listed
		union all
		select ${COUNTED_COLUMNS}, -1 from bests where listed and player_id = ${playerId}
			and (pad_only, chart_id) in (select pad_only, chart_id from moved)`
	await tx.rows(sql`
		with home as (
			select country, region from (select ${playerId}::uuid as player_id) as player
			left join ${LOCAL_PLACES} using (player_id)
		), moved as (
			update bests set (country, region) = (home.country, home.region) from home
			where player_id = ${playerId}
				and (bests.country, bests.region) is distinct from (home.country, home.region)
			returning bests.*
		) ${countScores(moves)}`)
}

/**
 * Hands a player's plays to an id that nobody has seen, and parts them from home devices. Call it
 * while the player's settings and blocks are still there.
 */
export async function anonymisePlays(tx: Tx, playerId: string, newId: string): Promise<void> {
	await holdChartsSteady(tx)
	await tx.rows(sql`
		update plays
		set player_id = ${newId}, device_id = case when arcade_id is not null then device_id end,
			audience = least(audience, ${audienceOnceDeleted(playerId)})
		where player_id = ${playerId}`)
	await tx.update(bests).set({ playerId: newId }).where(eq(bests.playerId, playerId))
	await tx.update(arcadeBests).set({ playerId: newId }).where(eq(arcadeBests.playerId, playerId))
	await tx.delete(awards).where(eq(awards.playerId, playerId))
	await tx.delete(progress).where(eq(progress.playerId, playerId))
	await tx
		.update(pendingRecounts)
		.set({ playerId: newId })
		.where(eq(pendingRecounts.playerId, playerId))
}
