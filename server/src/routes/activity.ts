import { listActivity } from '@rhythm/core/contract/activity'
import { loadFeed } from '#features/activity/feed'
import { LiveFeed } from '#features/activity/live-feed'
import { playRecorded } from '#features/plays/events'
import { SECOND } from '#platform/clock'
import type { Edge } from './edge/edge'

export function activityRoutes(edge: Edge): void {
	const { db, bus, jobs } = edge.platform
	const live = new LiveFeed(edge.platform)

	edge.handle(listActivity, ({ caller, query }) => loadFeed(db, caller.playerId, query))

	edge.onFrame('feed.watch', (connection, { scope }) =>
		scope ? live.watch(connection, scope) : live.stop(connection),
	)
	edge.onClose((connection) => live.stop(connection))
	bus.on(playRecorded, (recorded) => recorded.forEach(({ playId }) => live.note(playId)))
	jobs.every(SECOND / 2, 'send new plays to open feeds', () => live.flush())
}
