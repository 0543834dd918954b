import * as api from '@rhythm/core/contract/arcades'
import { addArcade } from '#features/arcades/arcades'
import type { Edge } from './edge/edge'

export function arcadeRoutes(edge: Edge): void {
	const { db } = edge.platform

	edge.handle(api.createArcade, ({ body }) => addArcade(db, body))
}
