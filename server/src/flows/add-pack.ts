import type { createOfficialPack, Pack } from '@rhythm/core/contract/library'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { lockCaller } from '#features/accounts/lock'
import { readArchive } from '#features/library/archive/read-archive'
import { createPack } from '#features/library/create-pack'
import { isSharedAlready, type PackRow } from '#features/library/pack-access'
import { loadSharedPack, type SharedPack } from '#features/library/shared-packs'
import { showPack } from '#features/library/show-pack'
import { requireRoomForPack } from '#features/library/upload-quota'
import type { StoredFile } from '#platform/media/media'
import { releaseFiles } from '#platform/media/release'
import type { Platform } from '#platform/platform'
import { settlePack } from './settle-charts'

export interface PackUpload {
	id?: string
	title: string
	description: string
	coverKey?: string
	archive: StoredFile
}

function officialFrom(publishedAt: Date): Pick<PackRow, 'official' | 'status' | 'publishedAt'> {
	return { official: true, status: 'published', publishedAt }
}

export function addCataloguePack(
	{ transact, clock }: Platform,
	{ songs, ...details }: ParsedInput<typeof createOfficialPack>['body'],
): Promise<Pack> {
	const createdAt = clock.now()
	return transact(async (tx) => {
		const pack = await createPack(
			tx,
			{ ...details, ...officialFrom(createdAt), createdAt },
			songs,
		)
		await settlePack(tx, pack.id)
		// A chart that was published before may have another difficulty than the one given.
		return { ...pack, songs: (await showPack(tx, pack.id)).songs }
	})
}

/** A player's pack waits for review. One with no author is official, and is published at once. */
export async function addPack(
	platform: Platform,
	{ archive, ...details }: PackUpload,
	authorId?: string,
): Promise<{ pack: SharedPack; isRepeat: boolean }> {
	const { songs, skipped } = await readArchive(archive.path)
	return platform.transact(async (tx) => {
		if (authorId) {
			await lockCaller(tx, authorId)
			if (details.id && (await isSharedAlready(tx, details.id, authorId))) {
				releaseFiles(tx, details.coverKey, archive.key)
				return { pack: await loadSharedPack(tx, details.id), isRepeat: true }
			}
			await requireRoomForPack(platform, tx, authorId, archive.bytes)
		}
		const createdAt = platform.clock.now()
		const origin = authorId
			? ({ authorId, official: false, status: 'pending' } as const)
			: officialFrom(createdAt)
		const file = { archiveKey: archive.key, archiveBytes: archive.bytes, skipped }
		const { id } = await createPack(tx, { ...details, ...origin, ...file, createdAt }, songs)
		if (!authorId) await settlePack(tx, id)
		return { pack: await loadSharedPack(tx, id), isRepeat: false }
	})
}
