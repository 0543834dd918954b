import { takeDailySnapshot } from '#features/rankings/history-snapshot'
import { MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleRankHistoryJobs(platform: Platform): void {
	const { jobs } = platform

	jobs.every(MINUTE, 'take the daily rank snapshot', (stopped) =>
		takeDailySnapshot(platform, stopped),
	)
}
