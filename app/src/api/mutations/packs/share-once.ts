import {
	editPack,
	getPackReview,
	sharePack,
	type SharedPack,
} from '@rhythm/core/contract/pack-sharing'
import { call } from '@/api/client'
import { ApiError } from '@/api/errors'
import { upload, type UploadOptions } from '@/api/upload'
import type { PickedFile } from '@/services/files/types'
import { randomId } from '@/utils/random-id'

export interface PackDraft {
	title: string
	description: string
	cover: PickedFile | null
	archive: PickedFile | null
}

const PARTS: (keyof PackDraft)[] = ['title', 'description', 'cover', 'archive']

export type PackSender = (draft: PackDraft, options: UploadOptions) => Promise<SharedPack>

function findArrived(id: string): Promise<SharedPack | undefined> {
	return call(getPackReview, { params: { id } }).catch((error: unknown) => {
		if (error instanceof ApiError && error.status === 404) return undefined
		throw error
	})
}

/**
 * One for each form. An upload can arrive although its answer is lost, so every try has the same id,
 * which the server takes once. If one did arrive, what was corrected since is sent as an edit.
 */
export function createSharer(): PackSender {
	const id = randomId()
	const tried: PackDraft[] = []

	return async (draft, options) => {
		const arrived = tried.length > 0 ? await findArrived(id) : undefined
		tried.push(draft)
		if (!arrived) return upload(sharePack, { form: { id, ...draft } }, options)
		// Any of the tries may be the one that arrived.
		const corrected = PARTS.filter((part) =>
			tried.some((each) => JSON.stringify(each[part]) !== JSON.stringify(draft[part])),
		)
		if (corrected.length === 0) return arrived
		const form = Object.fromEntries(corrected.map((part) => [part, draft[part]]))
		return upload(editPack, { params: { id }, form }, options)
	}
}
