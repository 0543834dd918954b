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
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { setAnswer } from '@/api/route-hooks'
import { upload, type UploadOptions } from '@/api/upload'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { createSharer, type PackDraft, type PackSender } from './share-once'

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

function remember(pack: SharedPack): void {
	setAnswer(getPackReview, { params: { id: pack.id } }, () => pack)
}

/** What one form sends with: it shares a new pack or, given an id, edits that one. */
export function createPackSender(id: string | undefined): PackSender {
	const share = createSharer()
	return ({ archive, ...details }, options) =>
		id === undefined
			? share({ ...details, archive }, options)
			: upload(editPack, { params: { id }, form: details }, options)
}

interface PackUpload {
	sender: PackSender
	draft: PackDraft
	options: UploadOptions
}

export const sendPack = defineWrite({
	label: () => i18n.t('songs.share.submit'),
	send: ({ sender, draft, options }: PackUpload) => sender(draft, options),
	refreshes: PACK_READS,
	onDone(pack) {
		remember(pack)
		showToast('success', i18n.t('songs.share.sent'))
	},
})

export const withdrawOwnPack = defineWrite({
	label: () => i18n.t('songs.mine.withdraw'),
	send: (id: string) => call(withdrawPack, { params: { id } }),
	refreshes: PACK_READS,
	onDone(pack) {
		remember(pack)
		showToast('success', i18n.t('songs.mine.withdrawn'))
	},
})

export const sendApproval = defineWrite({
	label: () => i18n.t('songs.review.publish'),
	send: (input: RouteInput<typeof publishPack>) => call(publishPack, input),
	refreshes: PACK_READS,
	onDone(pack) {
		remember(pack)
		showToast('success', i18n.t('songs.review.published'))
	},
})

export const sendRejection = defineWrite({
	label: () => i18n.t('songs.review.reject'),
	send: (input: RouteInput<typeof rejectPack>) => call(rejectPack, input),
	refreshes: PACK_READS,
	onDone(pack) {
		remember(pack)
		showToast('success', i18n.t('songs.review.rejected'))
	},
})
