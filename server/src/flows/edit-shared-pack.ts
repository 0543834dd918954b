import { lockCaller } from '#features/accounts/lock'
import { storeDraft, takeDraft } from '#features/library/drafts'
import { type PackChanges, requireReplaceableZip, sendToReview } from '#features/library/edit-pack'
import { loadPackRow, lockPack, type PackRow, requireEditable } from '#features/library/pack-access'
import type { ReadZip } from '#features/library/read-zip'
import { requireRoomForPack } from '#features/library/upload-quota'
import { releaseFiles } from '#platform/media/release'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'

export interface PackEdit {
	title?: string
	description?: string
	coverKey?: string
	zip?: ReadZip
}

/** The parts of an edit that differ from the pack. Files count as the same if their bytes are. */
async function changesOf({ media }: Platform, pack: PackRow, edit: PackEdit): Promise<PackChanges> {
	const { title = pack.title, description = pack.description, coverKey, zip } = edit
	const isNewCover =
		coverKey && !(pack.coverKey && (await media.areEqual(coverKey, pack.coverKey)))
	return {
		...(title !== pack.title && { title }),
		...(description !== pack.description && { description }),
		...(isNewCover && { coverKey }),
		...(zip && zip.columns.sourceDigest !== pack.sourceDigest && zip.columns),
	}
}

/** An edit sends the pack to review, so it needs room there. One that changes nothing does nothing. */
export async function editSharedPack(
	platform: Platform,
	authorId: string,
	packId: string,
	edit: PackEdit,
): Promise<void> {
	const { db, clock, transact } = platform
	const { zip, coverKey } = edit
	const { sourceDigest } = await loadPackRow(db, packId)
	const isNewZip = zip && zip.columns.sourceDigest !== sourceDigest
	const draftId = isNewZip ? await storeDraft(platform, zip.songs, false) : undefined

	await transact(async (tx) => {
		await lockCaller(tx, authorId)
		const pack = await lockPack(tx, packId)
		requireEditable(pack, authorId)
		const changes = await changesOf(platform, pack, {
			...edit,
			zip: isNewZip ? zip : undefined,
		})
		// The uploaded files are deleted after the commit, unless the pack's row names them by then.
		releaseFiles(tx, coverKey, zip?.columns.archiveKey)
		if (Object.keys(changes).length === 0) return
		if (draftId && changes.archiveKey) {
			requireReplaceableZip(pack)
			await takeDraft(tx, packId, draftId)
		}
		await requireRoomForPack(platform, tx, authorId, { packId, bytes: changes.archiveBytes })
		await sendToReview(tx, pack, changes, clock.now())
	})
}

/** Sends a withdrawn pack to review as it is. */
export function resubmitSharedPack(
	platform: Platform,
	authorId: string,
	packId: string,
): Promise<void> {
	return platform.transact(async (tx) => {
		await lockCaller(tx, authorId)
		const pack = await lockPack(tx, packId)
		requireEditable(pack, authorId)
		if (pack.status === 'pending') return
		if (pack.status !== 'withdrawn')
			throw new Refusal(
				409,
				'pack_not_withdrawn',
				`This pack is ${pack.status}, not withdrawn.`,
			)
		await requireRoomForPack(platform, tx, authorId, { packId })
		await sendToReview(tx, pack, {}, platform.clock.now())
	})
}
