import { LiveFeed } from '#features/activity/live-feed'
import { playRecorded } from '#features/plays/events'
import { SECOND } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function startLiveFeed(platform: Platform): LiveFeed {
	const { bus, jobs } = platform

	const feed = new LiveFeed(platform)
	bus.on(playRecorded, (recorded) => recorded.forEach(({ playId }) => feed.note(playId)))
	jobs.every(SECOND / 2, 'send new plays to open feeds', () => feed.flush())
	return feed
}
