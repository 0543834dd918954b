import { eq } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { packs } from '#schema/library'
import { lockPack, type PackRow, requireEditable } from './pack-access'
import { withSearchKey } from './search-key'
import { loadSharedPack, type SharedPack } from './shared-packs'

export interface PackEdit {
	title?: string
	description?: string
	coverKey?: string
}

/** Whatever its status was, the locked pack goes to the back of the review queue. */
export async function applyEdit(
	tx: Tx,
	pack: PackRow,
	edit: PackEdit,
	now: Date,
): Promise<SharedPack> {
	await tx
		.update(packs)
		.set({
			...withSearchKey({ ...edit, title: edit.title ?? pack.title }),
			status: 'pending',
			version: pack.version + 1,
			rejectionReason: null,
			editedAt: now,
		})
		.where(eq(packs.id, pack.id))
	if (edit.coverKey) releaseFiles(tx, pack.coverKey)
	return loadSharedPack(tx, pack.id)
}

export async function withdraw(tx: Tx, packId: string, authorId: string): Promise<SharedPack> {
	requireEditable(await lockPack(tx, packId), authorId)
	await tx
		.update(packs)
		.set({ status: 'withdrawn', rejectionReason: null })
		.where(eq(packs.id, packId))
	return loadSharedPack(tx, packId)
}
