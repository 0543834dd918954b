import type { RaisedAlert } from '@rhythm/core/contract/alerts'
import type { Pass } from '@rhythm/core/contract/rankings'
import { findStillAhead } from '#features/rankings/passes'
import { loadWaitingAlerts } from '#notifications/stored-alerts'
import type { Db } from '#platform/database/db'

/** A pass is left out once the player has taken the lead back. */
export async function loadAlerts(db: Db, playerId: string): Promise<Required<RaisedAlert>[]> {
	const waiting = await loadWaitingAlerts(db, playerId)
	const passes = waiting.map(({ alert }) => alert).filter((alert) => alert.kind === 'passed')
	const ahead = await findStillAhead(db, playerId, passes)
	return waiting.filter(({ alert }) => alert.kind !== 'passed' || ahead.has(alert.player.id))
}

export async function loadPasses(db: Db, playerId: string): Promise<{ id: string; pass: Pass }[]> {
	return (await loadAlerts(db, playerId)).flatMap(({ id, alert }) => {
		if (alert.kind !== 'passed') return []
		const { kind, ...pass } = alert
		return { id, pass }
	})
}
