import { removeReleased, sweepMedia } from '#features/media/sweep'
import { HOUR } from '#platform/clock'
import { fileReleased } from '#platform/media/release'
import type { Platform } from '#platform/platform'

export function scheduleMediaJobs(platform: Platform): void {
	const { bus, jobs } = platform

	bus.on(fileReleased, (files) =>
		removeReleased(
			platform,
			files.map(({ key }) => key),
		),
	)
	jobs.every(HOUR, 'sweep media', (stopped) => sweepMedia(platform, stopped))
}
