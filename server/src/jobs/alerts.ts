import { sweepAlerts } from '#notifications/stored-alerts'
import { HOUR } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleAlertJobs({ db, clock, jobs }: Platform): void {
	jobs.every(HOUR, 'sweep old alerts', () => sweepAlerts(db, clock.now()))
}
