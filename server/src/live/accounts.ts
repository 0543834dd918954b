import { accountChanged } from '#features/accounts/events'
import type { Platform } from '#platform/platform'

export function relayAccountEvents(platform: Platform): void {
	const { bus, sockets } = platform

	bus.on(accountChanged, (changes) => {
		for (const { playerId } of changes) sockets.send(playerId, { type: 'me.changed' })
	})
}
