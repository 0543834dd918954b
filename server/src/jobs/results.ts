import { beginSweep } from '#features/results/session-ranks'
import { closePlaySessions } from '#flows/close-play-sessions'
import { MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleResultJobs(platform: Platform): void {
	const { db, clock, jobs } = platform
	const startedAt = clock.now()

	jobs.every(MINUTE, 'note the ranks of closed play sessions', async (stopped) => {
		await beginSweep(db, startedAt)
		await closePlaySessions(platform, stopped)
	})
}
