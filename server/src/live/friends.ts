import { blockListChanged } from '#features/friends/events'
import type { Platform } from '#platform/platform'

export function relayFriendEvents(platform: Platform): void {
	const { bus, sockets } = platform

	bus.on(blockListChanged, (changes) => {
		for (const { playerId } of changes) sockets.send(playerId, { type: 'blocks.changed' })
	})
}
