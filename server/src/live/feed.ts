import { audienceNarrowed, playerRemoved } from '#features/activity/events'
import { LiveFeed } from '#features/activity/live-feed'
import { playRecorded } from '#features/plays/events'
import { SECOND } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function startLiveFeed(platform: Platform): LiveFeed {
	const { bus, jobs } = platform

	const feed = new LiveFeed(platform)
	bus.on(playRecorded, (recorded) =>
		recorded.forEach(({ playId }) => feed.newPlayIds.push(playId)),
	)
	bus.on(audienceNarrowed, (narrowings) => feed.narrowings.push(...narrowings))
	bus.on(playerRemoved, (removed) =>
		removed.forEach(({ playerId }) => feed.removedPlayerIds.push(playerId)),
	)
	jobs.every(SECOND / 2, 'update open feeds', () => feed.flush())
	return feed
}
