import type { RaisedAlert } from '@rhythm/core/contract/alerts'
import type { Pass } from '@rhythm/core/contract/rankings'
import { keepStillBeaten } from '#features/plays/beaten-scores'
import { findStillAhead } from '#features/rankings/passes'
import { loadWaitingAlerts } from '#notifications/stored-alerts'
import type { Db } from '#platform/database/db'

/** A pass, or a beaten score, is left out once the player has taken the lead back. */
export async function loadAlerts(db: Db, playerId: string): Promise<Required<RaisedAlert>[]> {
	const waiting = await loadWaitingAlerts(db, playerId)
	const alerts = waiting.map(({ alert }) => alert)
	const ahead = await findStillAhead(
		db,
		playerId,
		alerts.filter((alert) => alert.kind === 'passed'),
	)
	const beaten = await keepStillBeaten(
		db,
		playerId,
		alerts.filter((alert) => alert.kind === 'beaten'),
	)
	return waiting.filter(({ alert }) => {
		if (alert.kind === 'passed') return ahead.has(alert.player.id)
		return alert.kind !== 'beaten' || beaten.includes(alert)
	})
}

export async function loadPasses(db: Db, playerId: string): Promise<{ id: string; pass: Pass }[]> {
	return (await loadAlerts(db, playerId)).flatMap(({ id, alert }) => {
		if (alert.kind !== 'passed') return []
		const { kind, ...pass } = alert
		return { id, pass }
	})
}
