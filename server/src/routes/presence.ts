import { markAppClosed, markSeenInApp } from '#features/presence/seen'
import type { Live } from '#live/index'
import { batched } from '#platform/batch'
import type { Edge } from './edge/edge'

export function presenceRoutes(edge: Edge, { presence }: Live): void {
	const see = batched(async (playerIds: readonly string[]) => {
		await markSeenInApp(edge.platform, playerIds)
		return [...playerIds]
	})
	edge.onConnect(({ playerId }) => see(playerId))
	edge.onFrame('presence.ping', async (connection, { echo }) => {
		await see(connection.playerId)
		if (echo) connection.send({ type: 'presence.pong' })
	})
	edge.onFrame('presence.away', ({ playerId }) => markAppClosed(edge.platform, playerId))

	edge.onFrame('profile.watch', (connection, { playerId }) =>
		presence.watchProfile(connection, playerId),
	)
	edge.onClose((connection) => presence.watchProfile(connection, null))
}
