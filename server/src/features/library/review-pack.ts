import type { ReviewBlocker } from '@rhythm/core/contract/pack-sharing'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { type Db, only, type Tx } from '#platform/database/db'
import { invalidInput, Refusal } from '#platform/refusal'
import { charts, packs, songs } from '#schema/library'
import { mayDecideOn, requireMayDecide } from '#visibility/moderators'
import type { PackRow } from './pack-access'

export const AUTHOR_IS_SUSPENDED = sql`exists (
	select from users where users.id = packs.author_id and users.status = 'suspended')`

/** Why this moderator cannot decide on the pack, if they cannot. */
export async function reviewBlocker(
	db: Db,
	pack: PackRow,
	moderatorId: string,
): Promise<ReviewBlocker | null> {
	const { mayDecide, isSuspended } = only(
		await db.rows<{ mayDecide: boolean; isSuspended: boolean }>(sql`
			select ${mayDecideOn(moderatorId, sql`packs.author_id`)} as "mayDecide",
				${AUTHOR_IS_SUSPENDED} as "isSuspended"
			from packs where id = ${pack.id}`),
	)
	if (!mayDecide) return 'own_case'
	return isSuspended ? 'author_suspended' : null
}

export async function requireDecidable(
	tx: Tx,
	pack: PackRow,
	moderatorId: string,
	seenVersion?: number,
): Promise<void> {
	if (pack.status !== 'pending')
		throw new Refusal(409, 'pack_not_pending', `This pack is ${pack.status}, not pending.`)
	if (seenVersion !== undefined && seenVersion !== pack.version)
		throw new Refusal(409, 'pack_changed', 'Its author has edited this pack. Look at it again.')
	await requireMayDecide(tx, moderatorId, pack.authorId)
	if ((await reviewBlocker(tx, pack, moderatorId)) === 'author_suspended')
		throw new Refusal(
			409,
			'author_suspended',
			'Its author is suspended, so this pack must wait.',
		)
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
		.set({ status: 'published', publishedAt: pack.publishedAt ?? now, rejectionReason: null })
		.where(eq(packs.id, pack.id))
}

export async function markRejected(tx: Tx, packId: string, rejectionReason: string): Promise<void> {
	await tx.update(packs).set({ status: 'rejected', rejectionReason }).where(eq(packs.id, packId))
}
