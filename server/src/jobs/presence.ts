import { sweepSilentGames } from '#features/game-sign-in/game-activity'
import { sweepPresence } from '#features/presence/seen'
import { SECOND } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function schedulePresenceJobs(platform: Platform): void {
	const { clock, transact, jobs } = platform

	// One transaction, so that a player whose game and presence lapse together makes one frame.
	jobs.every(SECOND / 2, 'announce who has left', () =>
		transact(async (tx) => {
			await sweepSilentGames(tx, clock.now())
			await sweepPresence(tx, clock.now())
		}),
	)
}
