import * as api from '@rhythm/core/contract/library'
import { findCharts } from '#features/library/find-charts'
import { findPacks } from '#features/library/find-packs'
import { showPack, showSong } from '#features/library/show-pack'
import { addCataloguePack } from '#flows/add-pack'
import { correctDifficulty } from '#flows/settle-charts'
import type { Edge } from './edge/edge'

const MAX_CATALOGUE_BYTES = 10_000_000

export function libraryRoutes(edge: Edge): void {
	const { platform } = edge
	const { db } = platform

	edge.handle(api.createOfficialPack, ({ body }) => addCataloguePack(platform, body), {
		bodyBytes: MAX_CATALOGUE_BYTES,
	})

	edge.handle(api.listPacks, ({ query }) => findPacks(db, query))
	edge.handle(api.getPack, ({ caller, params }) =>
		showPack(db, params.id, caller.kind === 'session' ? caller : undefined),
	)
	edge.handle(api.getSong, ({ caller, params }) =>
		showSong(db, params.id, caller.kind === 'session' ? caller : undefined),
	)
	edge.handle(api.listCharts, ({ query }) => findCharts(db, query))
	edge.handle(api.correctChartDifficulty, async ({ caller, params: { id }, body }) => {
		await correctDifficulty(platform, caller.playerId, { chartId: id, ...body })
		return { id, ...body }
	})
}
