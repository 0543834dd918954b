import * as api from '@rhythm/core/contract/library'
import { findCharts } from '#features/library/find-charts'
import { findPacks } from '#features/library/find-packs'
import { createSongReader } from '#features/library/pack-songs'
import { showPackHead, showSong } from '#features/library/show-pack'
import { addCataloguePack } from '#flows/add-pack'
import { correctDifficulty } from '#flows/settle-charts'
import { Json } from '#platform/json'
import type { Edge } from './edge/edge'

const MAX_CATALOGUE_BYTES = 10_000_000

export function libraryRoutes(edge: Edge): void {
	const { platform } = edge
	const { db } = platform
	const { songsOf } = createSongReader(db)

	edge.handle(
		api.createOfficialPack,
		async ({ body }) => {
			const { id, title, description, status, official } = await addCataloguePack(
				platform,
				body,
			)
			return Json.object<api.Pack>({
				id,
				title,
				description,
				status,
				official,
				songs: await songsOf(id),
			})
		},
		{ bodyBytes: MAX_CATALOGUE_BYTES },
	)

	edge.handle(api.listPacks, ({ query }) => findPacks(db, query))
	edge.handle(api.getPack, async ({ caller, params }) => {
		const head = await showPackHead(
			db,
			params.id,
			caller.kind === 'session' ? caller : undefined,
		)
		return Json.object<api.PackDetail>({ ...head, songs: await songsOf(params.id) })
	})
	edge.handle(api.getSong, ({ caller, params }) =>
		showSong(db, params.id, caller.kind === 'session' ? caller : undefined),
	)
	edge.handle(api.listCharts, ({ query }) => findCharts(db, query))
	edge.handle(api.correctChartDifficulty, async ({ caller, params: { id }, body }) => {
		await correctDifficulty(platform, caller.playerId, { chartId: id, ...body })
		return { id, ...body }
	})
}
