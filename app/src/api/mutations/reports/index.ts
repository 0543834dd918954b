import {
	createReport,
	endSuspension,
	resolveReport,
	type Resolution,
} from '@rhythm/core/contract/reports'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { ApiError } from '@/api/errors'
import { refreshMatching } from '@/api/route-hooks'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

/** False if it had been done already, by a colleague or by a try whose answer was lost. */
function isFirstToAct(request: Promise<unknown>): Promise<boolean> {
	return request.then(
		() => true,
		(error: unknown) => {
			if (error instanceof ApiError && error.code === 'already_resolved') return false
			throw error
		},
	)
}

function showOutcome(isFirst: boolean, action: Resolution | 'lift'): void {
	if (isFirst) showToast('success', i18n.t(`moderation.done.${action}`))
	else showToast('info', i18n.t('errors.already_resolved'))
}

export const sendReport = defineWrite({
	label: () => i18n.t('reports.send'),
	send: (body: RouteInput<typeof createReport>['body']) => call(createReport, { body }),
	onDone: () => showToast('success', i18n.t('reports.sent')),
})

export const decideReport = defineWrite({
	label: ({ action }: { id: string; action: Resolution }) => i18n.t(`moderation.act.${action}`),
	send: ({ id, action }) =>
		isFirstToAct(call(resolveReport, { params: { id }, body: { action } })),
	// Hidden content may be on any screen.
	refreshes: () => refreshMatching(),
	onDone: (isFirst, { action }) => showOutcome(isFirst, action),
})

export const liftSuspension = defineWrite({
	label: () => i18n.t('moderation.act.lift'),
	send: (playerId: string) => isFirstToAct(call(endSuspension, { params: { playerId } })),
	refreshes: () => refreshMatching(),
	onDone: (isFirst) => showOutcome(isFirst, 'lift'),
})
