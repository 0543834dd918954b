import { listActivity } from '@rhythm/core/contract/activity'
import { loadFeed } from '#features/activity/feed'
import type { Live } from '#live/index'
import type { Edge } from './edge/edge'

export function activityRoutes(edge: Edge, { feed }: Live): void {
	const { db, clock } = edge.platform

	edge.handle(listActivity, ({ caller, query }) =>
		loadFeed(db, caller.playerId, query, clock.now()),
	)

	edge.onFrame('feed.watch', (connection, { scope }) =>
		scope ? feed.watch(connection, scope) : feed.stop(connection),
	)
	edge.onClose((connection) => feed.stop(connection))
}
