import { gamesChanged, playingChanged } from '#features/game-sign-in/events'
import type { Platform } from '#platform/platform'

export function relayGameSignInEvents(platform: Platform): void {
	const { bus, sockets } = platform

	bus.on(gamesChanged, (changes) => {
		for (const { playerId } of changes) sockets.send(playerId, { type: 'games.changed' })
	})

	bus.on(playingChanged, (changes) => {
		for (const { playerId } of changes) sockets.send(playerId, { type: 'game.song' })
	})
}
