import { getPack, getSong, listCharts, listPacks } from '@rhythm/core/contract/library'
import {
	editPack,
	getPackReview,
	listMyPacks,
	listPendingPacks,
	publishPack,
	rejectPack,
	withdrawPack,
	type SharedPack,
} from '@rhythm/core/contract/pack-sharing'
import { call } from '@/api/client'
import { refresh, setAnswer, useRouteMutation, type RouteMutation } from '@/api/route-hooks'
import { upload } from '@/api/upload'
import { createSharer, type PackSender } from './share-once'

export type { PackDraft } from './share-once'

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

/** What one form sends with: it shares a new pack or, given an id, edits that one. */
export function createPackSender(id: string | undefined): PackSender {
	const share = createSharer()
	return ({ archive, ...details }, options) =>
		settle(
			id === undefined
				? share({ ...details, archive }, options)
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
