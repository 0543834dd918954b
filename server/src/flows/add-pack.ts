import type { createOfficialPack } from '@rhythm/core/contract/library'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { lockCaller } from '#features/accounts/lock'
import { insertPack } from '#features/library/create-pack'
import { storeDraft, takeDraft } from '#features/library/drafts'
import { findImported, findShared, lockImports, type PackRow } from '#features/library/pack-access'
import type { ReadZip } from '#features/library/read-zip'
import { requireRoomForPack } from '#features/library/upload-quota'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import type { Platform } from '#platform/platform'
import { editSharedPack } from './edit-shared-pack'
import { settlePack } from './settle-charts'

export interface PackUpload {
	id?: string
	title: string
	description: string
	coverKey?: string
	zip: ReadZip
}

export interface AddedPack {
	packId: string
	isRepeat: boolean
}

async function publishOfficial(
	tx: Tx,
	details: Pick<PackRow, 'title' | 'description'>,
	draftId: string,
	now: Date,
): Promise<PackRow> {
	const origin = {
		official: true,
		status: 'published',
		publishedAt: now,
		createdAt: now,
	} as const
	const pack = await insertPack(tx, { ...details, ...origin })
	await takeDraft(tx, pack.id, draftId)
	await settlePack(tx, pack.id)
	return pack
}

export async function addCataloguePack(
	platform: Platform,
	{ songs, ...details }: ParsedInput<typeof createOfficialPack>['body'],
): Promise<PackRow> {
	const draftId = await storeDraft(platform, songs, true)
	return platform.transact((tx) => publishOfficial(tx, details, draftId, platform.clock.now()))
}

/** Publishes at once, unless the library holds an official pack from the same zip. */
export async function importPack(
	platform: Platform,
	{ zip, ...details }: PackUpload,
): Promise<AddedPack> {
	const draftId = await storeDraft(platform, zip.songs, true)
	return platform.transact(async (tx) => {
		await lockImports(tx)
		const earlier = await findImported(tx, zip.columns.sourceDigest)
		if (earlier) releaseFiles(tx, details.coverKey, zip.columns.archiveKey)
		const columns = { ...details, ...zip.columns }
		const { id } =
			earlier ?? (await publishOfficial(tx, columns, draftId, platform.clock.now()))
		return { packId: id, isRepeat: earlier !== undefined }
	})
}

/**
 * An earlier try got through, but its author may not know and may have corrected something since. So
 * the repeat counts as an edit, until a moderator has decided on the pack.
 */
async function takeRepeat(
	platform: Platform,
	pack: PackRow,
	authorId: string,
	upload: PackUpload,
): Promise<AddedPack> {
	if (pack.status === 'pending' && pack.publishedAt === null)
		await editSharedPack(platform, authorId, pack.id, upload)
	else await platform.media.remove([upload.coverKey ?? [], upload.zip.columns.archiveKey].flat())
	return { packId: pack.id, isRepeat: true }
}

/** A player's pack waits for review. */
export async function addSharedPack(
	platform: Platform,
	authorId: string,
	upload: PackUpload,
): Promise<AddedPack> {
	const { zip, ...details } = upload
	const earlier = await findShared(platform.db, details.id, authorId)
	if (earlier) return takeRepeat(platform, earlier, authorId, upload)

	const draftId = await storeDraft(platform, zip.songs, false)
	const { pack, isRepeat } = await platform.transact(async (tx) => {
		await lockCaller(tx, authorId)
		// A retry of this same upload may have stored the pack while this one was being read.
		const overtaker = await findShared(tx, details.id, authorId)
		if (overtaker) return { pack: overtaker, isRepeat: true }
		await requireRoomForPack(platform, tx, authorId, { bytes: zip.columns.archiveBytes })
		const origin = { authorId, official: false, status: 'pending' } as const
		const createdAt = platform.clock.now()
		const added = await insertPack(tx, { ...details, ...zip.columns, ...origin, createdAt })
		await takeDraft(tx, added.id, draftId)
		return { pack: added, isRepeat: false }
	})
	return isRepeat ? takeRepeat(platform, pack, authorId, upload) : { packId: pack.id, isRepeat }
}
