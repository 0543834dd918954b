import * as api from '@rhythm/core/contract/library'
import { createPack } from '#features/library/create-pack'
import { findCharts } from '#features/library/find-charts'
import { findPacks } from '#features/library/find-packs'
import { showPack, showSong } from '#features/library/show-pack'
import type { Edge } from './edge/edge'

const MAX_CATALOGUE_BYTES = 10_000_000

export function libraryRoutes(edge: Edge): void {
	const { db, clock, transact } = edge.platform

	edge.handle(
		api.createOfficialPack,
		({ body: { songs, ...details } }) => {
			const now = clock.now()
			return transact((tx) =>
				createPack(
					tx,
					{
						...details,
						official: true,
						status: 'published',
						createdAt: now,
						publishedAt: now,
					},
					songs,
				),
			)
		},
		{ bodyBytes: MAX_CATALOGUE_BYTES },
	)

	edge.handle(api.listPacks, ({ query }) => findPacks(db, query))
	edge.handle(api.getPack, ({ caller, params }) =>
		showPack(db, params.id, caller.kind === 'session' ? caller : null),
	)
	edge.handle(api.getSong, ({ caller, params }) =>
		showSong(db, params.id, caller.kind === 'session' ? caller : null),
	)
	edge.handle(api.listCharts, ({ query }) => findCharts(db, query))
}
