import * as api from '@rhythm/core/contract/reports'
import { loadActions, loadSuspensions } from '#features/moderation/actions'
import { reportedPictureKey } from '#features/moderation/evidence'
import { loadQueue } from '#features/moderation/queue'
import { fileReport } from '#flows/file-report'
import { readmitPlayer, resolveReports } from '#flows/moderate'
import type { Edge } from './edge/edge'
import { sendMedia } from './edge/send-media'

export function reportRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, media } = platform

	edge.handle(
		api.createReport,
		async ({ caller, body }) => ({ id: await fileReport(platform, caller.playerId, body) }),
		{ perMinute: 10 },
	)

	edge.handle(api.listReports, ({ caller, query }) => loadQueue(db, caller.playerId, query))

	edge.handle(api.getReportedPicture, async (call) => {
		const key = await reportedPictureKey(db, call.params.id, call.caller.playerId)
		return sendMedia(media, call, key, { 'cache-control': 'no-store' })
	})

	edge.handle(api.resolveReport, async ({ caller, params, body }) => ({
		resolved: await resolveReports(platform, caller.playerId, params.id, body.action),
	}))

	edge.handle(api.listModeratorActions, ({ query }) => loadActions(db, query))

	edge.handle(api.listSuspensions, ({ query }) => loadSuspensions(db, query))

	edge.handle(api.endSuspension, ({ caller, params }) =>
		readmitPlayer(platform, caller.playerId, params.playerId),
	)
}
