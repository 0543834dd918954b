import { getPackReview, sharePack, type SharedPack } from '@rhythm/core/contract/pack-sharing'
import { call } from '@/api/client'
import { ApiError } from '@/api/errors'
import { upload, type UploadOptions } from '@/api/upload'
import type { PickedFile } from '@/services/files/types'

export interface PackDraft {
	title: string
	description: string
	cover: PickedFile | null
	archive: PickedFile | null
}

export type PackSender = (draft: PackDraft, options: UploadOptions) => Promise<SharedPack>

/** Hermes has no `crypto`, and this id need only be unique. */
function newPackId(): string {
	const digit = (): string => Math.floor(Math.random() * 16).toString(16)
	return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit)
}

function findArrived(id: string): Promise<SharedPack | undefined> {
	return call(getPackReview, { params: { id } }).catch((error: unknown) => {
		if (error instanceof ApiError && error.status === 404) return undefined
		throw error
	})
}

/**
 * One for each form. An upload can arrive although its answer is lost, so every try of a draft has
 * the same id, which the server takes once. Looking first only saves sending the zip again.
 */
export function createSharer(): PackSender {
	let tried = { draft: '', id: '' }

	return async (draft, options) => {
		const isRetry = tried.draft === JSON.stringify(draft)
		if (!isRetry) tried = { draft: JSON.stringify(draft), id: newPackId() }
		const { id } = tried
		const arrived = isRetry ? await findArrived(id) : undefined
		return arrived ?? upload(sharePack, { form: { id, ...draft } }, options)
	}
}
