import { getClimb } from '@rhythm/core/contract/climb'
import { loadClimb } from '#features/rankings/climb'
import type { Edge } from './edge/edge'

export function climbRoutes(edge: Edge): void {
	const { db, clock } = edge.platform

	edge.handle(getClimb, ({ caller, query }) => loadClimb(db, caller.playerId, query, clock.now()))
}
