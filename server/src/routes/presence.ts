import { markSocketsSeen } from '#features/presence/seen'
import type { Live } from '#live/index'
import { batched } from '#platform/batch'
import type { Edge } from './edge/edge'

export function presenceRoutes(edge: Edge, { presence }: Live): void {
	const see = batched(async (playerIds: readonly string[]) => {
		await markSocketsSeen(edge.platform, playerIds)
		return [...playerIds]
	})
	edge.onConnect(({ playerId }) => see(playerId))
	edge.onFrame('presence.ping', async (connection, { echo }) => {
		await see(connection.playerId)
		if (echo) connection.send({ type: 'presence.pong' })
	})

	edge.onFrame('profile.watch', (connection, { playerId }) =>
		presence.watchProfile(connection, playerId),
	)
	edge.onClose((connection) => presence.watchProfile(connection, null))
}
