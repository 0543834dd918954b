import * as api from '@rhythm/core/contract/rebuild'
import { checkStep, rebuildStep } from '#flows/rebuild-rankings'
import type { Edge } from './edge/edge'

export function rebuildRoutes(edge: Edge): void {
	const { platform } = edge

	edge.handle(api.checkRankings, ({ body }) => checkStep(platform.db, body.step))

	edge.handle(api.rebuildRankings, ({ body }) => rebuildStep(platform, body.step))
}
