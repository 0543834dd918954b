import { sweepDownloadLinks } from '#features/library/download-links'
import { sweepDrafts } from '#features/library/drafts'
import { HOUR } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleLibraryJobs(platform: Platform): void {
	const { db, clock, jobs } = platform

	jobs.every(HOUR, 'sweep pack drafts', (stopped) => sweepDrafts(platform, stopped))
	jobs.every(HOUR, 'sweep download links', () => sweepDownloadLinks(db, clock.now()))
}
