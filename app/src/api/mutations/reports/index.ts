import {
	createReport,
	endSuspension,
	resolveReport,
	type Resolution,
} from '@rhythm/core/contract/reports'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { refreshMatching } from '@/api/route-hooks'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export const sendReport = defineWrite({
	label: () => i18n.t('reports.send'),
	send: (body: RouteInput<typeof createReport>['body']) => call(createReport, { body }),
	onDone: () => showToast('success', i18n.t('reports.sent')),
})

export const decideReport = defineWrite({
	label: ({ action }: { id: string; action: Resolution }) => i18n.t(`moderation.act.${action}`),
	send: ({ id, action }) => call(resolveReport, { params: { id }, body: { action } }),
	// Hidden content may be on any screen.
	refreshes: () => refreshMatching(),
	onDone: (_, { action }) => showToast('success', i18n.t(`moderation.done.${action}`)),
})

export const liftSuspension = defineWrite({
	label: () => i18n.t('moderation.act.lift'),
	send: (playerId: string) => call(endSuspension, { params: { playerId } }),
	refreshes: () => refreshMatching(),
	onDone: () => showToast('success', i18n.t('moderation.done.lift')),
})
