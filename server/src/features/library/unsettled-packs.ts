import { eq, isNotNull, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { charts, packs, songs } from '#schema/library'
import { lockPack } from './pack-access'

/** Few enough that the embedded database is free again within a tenth of a second or so. */
export const CHARTS_SETTLED_AT_ONCE = 250

export async function markPackUnsettled(tx: Tx, packId: string): Promise<void> {
	await tx.update(packs).set({ settledCharts: 0 }).where(eq(packs.id, packId))
}

export async function findUnsettledPack(db: Db): Promise<string | undefined> {
	const [pack] = await db
		.select({ id: packs.id })
		.from(packs)
		.where(isNotNull(packs.settledCharts))
		.limit(1)
	return pack?.id
}

/** Locks the pack, and gives the next of its charts to settle. */
export async function nextUnsettledCharts(tx: Tx, packId: string): Promise<string[]> {
	const { settledCharts } = await lockPack(tx, packId)
	if (settledCharts === null) return []
	const rows = await tx
		.select({ id: charts.id })
		.from(songs)
		.innerJoin(charts, eq(charts.songId, songs.id))
		.where(eq(songs.packId, packId))
		.orderBy(songs.position, charts.position)
		.offset(settledCharts)
		.limit(CHARTS_SETTLED_AT_ONCE)
	return rows.map(({ id }) => id)
}

/** A batch that is not full was the pack's last. */
export async function markChartsSettled(tx: Tx, packId: string, count: number): Promise<void> {
	const settledCharts =
		count < CHARTS_SETTLED_AT_ONCE ? null : sql`${packs.settledCharts} + ${count}`
	await tx.update(packs).set({ settledCharts }).where(eq(packs.id, packId))
}
