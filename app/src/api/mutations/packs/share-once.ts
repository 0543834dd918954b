import {
	getPackReview,
	listMyPacks,
	sharePack,
	type SharedPack,
} from '@rhythm/core/contract/pack-sharing'
import { call } from '@/api/client'
import { upload, type UploadOptions } from '@/api/upload'
import type { PickedFile } from '@/services/files/types'

export interface PackDraft {
	title: string
	description: string
	cover: PickedFile | null
	archive: PickedFile | null
}

export type PackSender = (draft: PackDraft, options: UploadOptions) => Promise<SharedPack>

/**
 * One for each form. An upload can arrive although its answer is lost, so a second try of the same
 * draft first looks for a pack that was not there before the first.
 */
export function createSharer(): PackSender {
	let tried: { draft: string; earlierIds: string[] } | undefined

	return async (draft, options) => {
		const { rows } = await call(listMyPacks, { query: {} })
		if (tried?.draft === JSON.stringify(draft)) {
			const { earlierIds } = tried
			const arrived = rows.find(
				({ id, title }) => title === draft.title && !earlierIds.includes(id),
			)
			if (arrived) return call(getPackReview, { params: { id: arrived.id } })
		}
		tried = { draft: JSON.stringify(draft), earlierIds: rows.map(({ id }) => id) }
		return upload(sharePack, { form: draft }, options)
	}
}
