import { runRecounts } from '#flows/hide-scores'
import { SECOND } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function schedulePlayJobs(platform: Platform): void {
	const { jobs } = platform

	jobs.every(SECOND / 2, 'recount the players of changed packs', (stopped) =>
		runRecounts(platform, stopped),
	)
}
