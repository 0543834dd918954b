import {
	createReport,
	endSuspension,
	listModeratorActions,
	listReports,
	listSuspensions,
	resolveReport,
	type ModeratorAction,
} from '@rhythm/core/contract/reports'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { refreshMatching, useRouteMutation, type RouteMutation } from '@/api/route-hooks'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

/** Fetched again after a refusal too, which means that another moderator came first. */
const MODERATION_LISTS = [listReports, listSuspensions, listModeratorActions]

export async function sendReport(body: RouteInput<typeof createReport>['body']): Promise<void> {
	await call(createReport, { body })
}

/** Hidden content may be on any screen. */
function actionTaken(action: ModeratorAction['action']): void {
	showToast('success', i18n.t(`moderation.done.${action}`))
	void refreshMatching()
}

export function useResolveReport(): RouteMutation<typeof resolveReport> {
	return useRouteMutation(resolveReport, {
		refreshes: MODERATION_LISTS,
		onSuccess: (_, { body }) => actionTaken(body.action),
	})
}

export function useEndSuspension(): RouteMutation<typeof endSuspension> {
	return useRouteMutation(endSuspension, {
		refreshes: MODERATION_LISTS,
		onSuccess: () => actionTaken('lift'),
	})
}
