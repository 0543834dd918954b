import { friendPassed } from '#features/rankings/events'
import { loadPasses } from '#features/rankings/passes'
import type { Platform } from '#platform/platform'

export function relayRankingEvents(platform: Platform): void {
	const { db, bus, sockets } = platform

	bus.on(friendPassed, async (passed) => {
		for (const { playerId, passerId } of passed) {
			if (!sockets.has(playerId)) continue
			const pass = (await loadPasses(db, playerId)).find(
				({ player }) => player.id === passerId,
			)
			if (pass) sockets.send(playerId, { type: 'ranking.passed', pass })
		}
	})
}
