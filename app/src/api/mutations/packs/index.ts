import { getPack, getSong, listCharts, listPacks } from '@rhythm/core/contract/library'
import {
	editPack,
	getPackReview,
	listMyPacks,
	listPendingPacks,
	publishPack,
	rejectPack,
	sharePack,
	withdrawPack,
	type SharedPack,
} from '@rhythm/core/contract/pack-sharing'
import { call } from '@/api/client'
import { refresh, setAnswer, useRouteMutation, type RouteMutation } from '@/api/route-hooks'
import { upload, type UploadOptions } from '@/api/upload'
import type { PickedFile } from '@/services/files/types'

export interface PackDraft {
	title: string
	description: string
	cover: PickedFile | null
	archive: PickedFile | null
}

const PACK_READS = [
	listPacks,
	listCharts,
	getPack,
	getSong,
	listMyPacks,
	listPendingPacks,
	getPackReview,
]

function remember(pack: SharedPack): SharedPack {
	setAnswer(getPackReview, { params: { id: pack.id } }, () => pack)
	return pack
}

function settle(change: Promise<SharedPack>): Promise<SharedPack> {
	return change.then(remember).finally(() => void refresh(...PACK_READS))
}

/** Shares a new pack or, given an id, edits that one. */
export function sendPack(
	id: string | undefined,
	{ archive, ...details }: PackDraft,
	options: UploadOptions,
): Promise<SharedPack> {
	return settle(
		id === undefined
			? upload(sharePack, { form: { ...details, archive } }, options)
			: upload(editPack, { params: { id }, form: details }, options),
	)
}

export function sendRejection({ id, version }: SharedPack, reason: string): Promise<SharedPack> {
	return settle(call(rejectPack, { params: { id }, body: { version, reason } }))
}

export function useWithdrawPack(): RouteMutation<typeof withdrawPack> {
	return useRouteMutation(withdrawPack, { refreshes: PACK_READS, onSuccess: remember })
}

export function usePublishPack(): RouteMutation<typeof publishPack> {
	return useRouteMutation(publishPack, { refreshes: PACK_READS, onSuccess: remember })
}
