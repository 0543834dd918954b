import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { sessionsEnded } from '#features/accounts/events'
import { liveSessionIds } from '#features/accounts/sessions'
import { SECOND } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { eventsMissed } from '#platform/event-bus'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'

export async function closeEndedSockets(db: Db, connections: readonly Connection[]): Promise<void> {
	if (connections.length === 0) return
	const live = await liveSessionIds(
		db,
		connections.map(({ sessionId }) => sessionId),
	)
	for (const connection of connections) {
		connection.ended ||= !live.has(connection.sessionId)
		if (connection.ended) connection.socket.close(SESSION_ENDED, 'session ended')
	}
}

export function relaySessionEvents(platform: Platform): void {
	const { db, bus, sockets, jobs } = platform

	bus.on(sessionsEnded, (ended) =>
		closeEndedSockets(
			db,
			ended.flatMap(({ playerId }) => sockets.of(playerId)),
		),
	)
	bus.on(eventsMissed, async () => {
		await closeEndedSockets(db, sockets.all())
		await sockets.paced(sockets.all(), (connection) => connection.send({ type: 'resync' }))
	})
	// A process can die between a sign-out's commit and its event.
	jobs.every(30 * SECOND, 'close sockets of ended sessions', () =>
		closeEndedSockets(db, sockets.all()),
	)
}
