import { MAX_PICTURE_BYTES } from '@rhythm/core/contract/media'
import { MAX_ARCHIVE_BYTES, packDetails } from '@rhythm/core/contract/pack-sharing'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import type { PackDraft } from '@/api/mutations/packs'
import type { PickedFile } from '@/services/files/types'

export const MEGABYTE = 1_000_000

/** The server's rules, so that a file that is too large is refused before any of it is sent. */
export function packSchema(t: TFunction, needsArchive: boolean): z.ZodType<PackDraft, PackDraft> {
	const fileUpTo = (bytes: number): z.ZodType<PickedFile | null, PickedFile | null> =>
		z
			.custom<PickedFile | null>()
			.refine(
				(file) => (file?.size ?? 0) <= bytes,
				t('songs.share.tooLarge', { size: bytes / MEGABYTE }),
			)
	return z.object({
		title: packDetails.shape.title,
		description: packDetails.shape.description.unwrap(),
		cover: fileUpTo(MAX_PICTURE_BYTES),
		archive: fileUpTo(MAX_ARCHIVE_BYTES).refine(
			(file) => file !== null || !needsArchive,
			t('songs.share.archiveMissing'),
		),
	})
}
