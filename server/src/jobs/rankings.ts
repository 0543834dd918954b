import { sweepPasses } from '#features/rankings/passes'
import { HOUR } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleRankingJobs(platform: Platform): void {
	const { db, clock, jobs } = platform

	jobs.every(HOUR, 'sweep old passes', () => sweepPasses(db, clock.now()))
}
