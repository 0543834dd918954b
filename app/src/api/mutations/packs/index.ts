import {
	correctChartDifficulty,
	getPack,
	getSong,
	listCharts,
	listPacks,
} from '@rhythm/core/contract/library'
import {
	editPack,
	getPackReview,
	getReviewNotes,
	listMyPacks,
	listPendingPacks,
	makeDownloadLink,
	publishPack,
	rejectPack,
	resubmitPack,
	withdrawPack,
	type SharedPack,
} from '@rhythm/core/contract/pack-sharing'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { refreshMatching, setAnswer } from '@/api/route-hooks'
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
	getReviewNotes,
]

function remember(pack: SharedPack): void {
	setAnswer(getPackReview, { params: { id: pack.id } }, () => pack)
}

/** What one form sends with: it shares a new pack or, given an id, edits that one. */
export function createPackSender(id: string | undefined): PackSender {
	const share = createSharer()
	return (draft, options) =>
		id === undefined
			? share(draft, options)
			: upload(editPack, { params: { id }, form: draft }, options)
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
		if (pack.status === 'pending') showToast('success', i18n.t('songs.share.sent'))
		else showToast('info', i18n.t('songs.share.unchanged'))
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

export const resubmitOwnPack = defineWrite({
	label: () => i18n.t('songs.mine.resubmit'),
	send: (id: string) => call(resubmitPack, { params: { id } }),
	refreshes: PACK_READS,
	onDone(pack) {
		remember(pack)
		showToast('success', i18n.t('songs.share.sent'))
	},
})

export const requestDownloadLink = defineWrite({
	label: () => i18n.t('songs.download.label'),
	send: (id: string) => call(makeDownloadLink, { params: { id } }),
})

export const correctChart = defineWrite({
	label: () => i18n.t('songs.correct.title'),
	send: ({ id, difficulty }: { id: string; difficulty: number }) =>
		call(correctChartDifficulty, { params: { id }, body: { difficulty } }),
	// A chart's difficulty may be on any screen.
	refreshes: () => refreshMatching(),
	onDone: () => showToast('success', i18n.t('moderation.done.correct')),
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
