import { playRecorded } from '#features/plays/events'
import type { Platform } from '#platform/platform'

export function relayPlayEvents(platform: Platform): void {
	const { bus, sockets } = platform

	bus.on(playRecorded, (recorded) => {
		for (const { playerId, chartId } of recorded)
			sockets.send(playerId, { type: 'play.recorded', chartId })
	})
}
