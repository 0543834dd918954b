import { runRecounts } from '#flows/hide-scores'
import { rereadPacks } from '#flows/reread-packs'
import { settleWaitingPacks } from '#flows/settle-charts'
import { SECOND } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function schedulePlayJobs(platform: Platform): void {
	const { jobs } = platform

	jobs.every(2 * SECOND, 'read the zips that an older release stored', (stopped) =>
		rereadPacks(platform, stopped),
	)
	jobs.every(SECOND / 2, 'settle the charts of changed packs', (stopped) =>
		settleWaitingPacks(platform, stopped),
	)
	jobs.every(SECOND / 2, 'recount the players of changed charts', (stopped) =>
		runRecounts(platform, stopped),
	)
}
