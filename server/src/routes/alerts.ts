import { listAlerts, markAlertsSeen } from '@rhythm/core/contract/alerts'
import { listPasses, markPassesSeen } from '@rhythm/core/contract/rankings'
import { loadAlerts, loadPasses } from '#flows/waiting-alerts'
import { markSeenAlerts } from '#notifications/stored-alerts'
import type { Edge } from './edge/edge'

export function alertRoutes(edge: Edge): void {
	const { db } = edge.platform

	edge.handle(listAlerts, async ({ caller }) => ({ rows: await loadAlerts(db, caller.playerId) }))

	edge.handle(markAlertsSeen, ({ caller, body }) => markSeenAlerts(db, caller.playerId, body.ids))

	edge.handle(listPasses, async ({ caller }) => ({
		rows: (await loadPasses(db, caller.playerId)).map(({ pass }) => pass),
	}))

	edge.handle(markPassesSeen, async ({ caller, body }) => {
		const passes = await loadPasses(db, caller.playerId)
		const seen = passes.filter(({ pass }) => body.playerIds.includes(pass.player.id))
		await markSeenAlerts(
			db,
			caller.playerId,
			seen.map(({ id }) => id),
		)
	})
}
