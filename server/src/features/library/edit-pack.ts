import { eq } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { notFound, Refusal } from '#platform/refusal'
import { packs } from '#schema/library'
import { lockPack, type PackRow, requireEditable, requireNotHidden } from './pack-access'
import type { ReadZip } from './read-zip'
import { withSearchKey } from './search-key'

export type PackChanges = Partial<
	Pick<PackRow, 'title' | 'description' | 'coverKey'> & ReadZip['columns']
>

/** Players have a published pack's charts on disk, and scores on them, so those must stay. */
export function requireReplaceableZip(pack: PackRow): void {
	if (pack.publishedAt === null) return
	const message = 'archive: This pack has been published, so share the new zip as a new pack.'
	throw new Refusal(409, 'zip_published', message, 'archive')
}

/** Whatever its status was, the locked pack goes to the back of the review queue. */
export async function sendToReview(
	tx: Tx,
	pack: PackRow,
	changes: PackChanges,
	now: Date,
): Promise<void> {
	await tx
		.update(packs)
		.set({
			...withSearchKey({ ...changes, title: changes.title ?? pack.title }),
			status: 'pending',
			version: pack.version + 1,
			editedAt: now,
			needsReading: pack.needsReading && !changes.archiveKey,
		})
		.where(eq(packs.id, pack.id))
	if (changes.coverKey) releaseFiles(tx, pack.coverKey)
	if (changes.archiveKey) releaseFiles(tx, pack.archiveKey)
}

async function markWithdrawn(tx: Tx, packId: string): Promise<void> {
	await tx.update(packs).set({ status: 'withdrawn' }).where(eq(packs.id, packId))
}

export async function withdraw(tx: Tx, packId: string, authorId: string): Promise<void> {
	requireEditable(await lockPack(tx, packId), authorId)
	await markWithdrawn(tx, packId)
}

export async function withdrawOfficial(tx: Tx, packId: string): Promise<PackRow> {
	const pack = await lockPack(tx, packId)
	if (!pack.official || pack.isDraft) throw notFound('official pack')
	requireNotHidden(pack)
	await markWithdrawn(tx, packId)
	return pack
}
