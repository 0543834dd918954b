import type { RaisedAlert } from '@rhythm/core/contract/alerts'
import type { ServedFrame } from '@rhythm/core/contract/frames'
import { alertRaised } from '#notifications/notify'
import type { Platform } from '#platform/platform'

/** Arrivals, requests and passes also have frames of their own, for a client that wants only those. */
function singleTopicFrames(rows: RaisedAlert[]): ServedFrame[] {
	const all = rows.map(({ alert }) => alert)
	const alerts = all.filter(
		(alert) => alert.kind === 'online' || alert.kind === 'playing' || alert.kind === 'request',
	)
	const frames: ServedFrame[] = all
		.filter((alert) => alert.kind === 'passed')
		.map(({ kind, ...pass }) => ({ type: 'ranking.passed', pass }))
	return alerts.length > 0 ? [{ type: 'friends.alert', alerts }, ...frames] : frames
}

/** Alerts that are raised together reach a player as one frame. */
export function relayAlerts({ bus, sockets }: Platform): void {
	bus.on(alertRaised, (raised) => {
		const byRecipient = new Map<string, RaisedAlert[]>()
		for (const { recipientId, ...row } of raised) {
			if (sockets.has(recipientId))
				byRecipient.set(recipientId, [...(byRecipient.get(recipientId) ?? []), row])
		}
		for (const [recipientId, rows] of byRecipient) {
			sockets.send(recipientId, { type: 'alerts', rows })
			for (const frame of singleTopicFrames(rows)) sockets.send(recipientId, frame)
		}
	})
}
