import { and, eq, inArray } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { invalidInput, Refusal } from '#platform/refusal'
import { charts, packs, songs } from '#schema/library'
import { lockPack, type PackRow } from './pack-access'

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

export async function requireOwnCharts(tx: Tx, packId: string, chartIds: string[]): Promise<void> {
	const own = await tx
		.select({ id: charts.id })
		.from(charts)
		.innerJoin(songs, eq(songs.id, charts.songId))
		.where(and(eq(songs.packId, packId), inArray(charts.id, chartIds)))
	if (own.length < chartIds.length)
		throw invalidInput('meters', "Name only this pack's charts, each once.")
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
