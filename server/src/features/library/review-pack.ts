import { eq, sql } from 'drizzle-orm'
import { list, only, type Tx } from '#platform/database/db'
import { invalidInput, Refusal } from '#platform/refusal'
import { packs } from '#schema/library'
import { lockPack, type PackRow } from './pack-access'

export interface Meter {
	chartId: string
	difficulty: number
}

export async function lockForReview(
	tx: Tx,
	packId: string,
	seenVersion?: number,
): Promise<PackRow> {
	const pack = await lockPack(tx, packId)
	if (pack.status !== 'pending')
		throw new Refusal(409, 'pack_not_pending', `This pack is ${pack.status}, not pending.`)
	if (seenVersion !== undefined && seenVersion !== pack.version)
		throw new Refusal(409, 'pack_changed', 'Its author has edited this pack. Look at it again.')
	return pack
}

/** Says whether any difficulty changed. */
export async function correctMeters(tx: Tx, packId: string, meters: Meter[]): Promise<boolean> {
	const chartIds = list(meters.map(({ chartId }) => chartId))
	const difficulties = list(meters.map(({ difficulty }) => difficulty))
	const { known, changed } = only(
		await tx.rows<{ known: number; changed: number }>(sql`
			with given as (
				select chart_id, meter from unnest(${chartIds}::uuid[], ${difficulties}::int[]) as meters (chart_id, meter)
				join charts on charts.id = chart_id join songs on songs.id = song_id and pack_id = ${packId}
			), changed as (
				update charts set difficulty = meter from given
				where id = chart_id and difficulty <> meter returning 1
			)
			select (select count(distinct chart_id)::int from given) as known,
				(select count(*)::int from changed) as changed`),
	)
	if (known < meters.length)
		throw invalidInput('meters', "Name only this pack's charts, each once.")
	return changed > 0
}

export async function markPublished(tx: Tx, pack: PackRow, now: Date): Promise<void> {
	await tx
		.update(packs)
		.set({ status: 'published', publishedAt: pack.publishedAt ?? now })
		.where(eq(packs.id, pack.id))
}

export async function markRejected(tx: Tx, packId: string, rejectionReason: string): Promise<void> {
	await tx.update(packs).set({ status: 'rejected', rejectionReason }).where(eq(packs.id, packId))
}
