import type { Platform } from '#platform/platform'
import { scheduleAccountJobs } from './accounts'
import { scheduleAlertJobs } from './alerts'
import { scheduleGameSignInJobs } from './game-sign-in'
import { scheduleLibraryJobs } from './library'
import { scheduleMediaJobs } from './media'
import { schedulePlayJobs } from './plays'
import { schedulePresenceJobs } from './presence'
import { scheduleRankHistoryJobs } from './rank-history'
import { scheduleResultJobs } from './results'

/** Starts the upkeep that no request waits for. */
export function scheduleJobs(platform: Platform): void {
	scheduleAccountJobs(platform)
	scheduleAlertJobs(platform)
	scheduleGameSignInJobs(platform)
	scheduleLibraryJobs(platform)
	scheduleMediaJobs(platform)
	schedulePlayJobs(platform)
	schedulePresenceJobs(platform)
	scheduleRankHistoryJobs(platform)
	scheduleResultJobs(platform)
}
