import { eq, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { bests, pendingRecounts, plays, progress } from '#schema/plays'

export async function ownerOfPlay(db: Db, playId: string): Promise<string> {
	const [play] = await db.select().from(plays).where(eq(plays.id, playId))
	if (!play) throw notFound('play')
	return play.playerId
}

export async function markPlayHidden(tx: Tx, playId: string): Promise<void> {
	await tx.update(plays).set({ hidden: true }).where(eq(plays.id, playId))
}

/** Takes a player off the chart leaderboards, or puts them back. */
export async function setBestsListed(tx: Tx, playerId: string, listed: boolean): Promise<void> {
	await tx.update(bests).set({ listed }).where(eq(bests.playerId, playerId))
}

/** Hands a player's plays to an id that nobody has seen, and parts them from home devices. */
export async function anonymisePlays(tx: Tx, playerId: string, newId: string): Promise<void> {
	await tx.rows(sql`
		update plays
		set player_id = ${newId}, device_id = case when arcade_id is not null then device_id end
		where player_id = ${playerId}`)
	await tx.update(bests).set({ playerId: newId }).where(eq(bests.playerId, playerId))
	await tx.delete(progress).where(eq(progress.playerId, playerId))
	await tx
		.update(pendingRecounts)
		.set({ playerId: newId })
		.where(eq(pendingRecounts.playerId, playerId))
}
