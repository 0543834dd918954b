import * as api from '@rhythm/core/contract/pack-sharing'
import type { FastifyRequest } from 'fastify'
import { withdraw } from '#features/library/edit-pack'
import {
	archiveKeyFor,
	loadPackRow,
	requireEditable,
	requireReviewable,
} from '#features/library/pack-access'
import { reject } from '#features/library/review-pack'
import {
	loadSharedPack,
	packsOf,
	pendingPacks,
	type SharedPack,
} from '#features/library/shared-packs'
import { admitUpload } from '#features/library/upload-quota'
import { addPack } from '#flows/add-pack'
import { editSharedPack } from '#flows/edit-shared-pack'
import { publish } from '#flows/publish-pack'
import { parseInput } from '#platform/parse-input'
import { invalidInput } from '#platform/refusal'
import type { Edge } from './edge/edge'
import { receiveForm } from './edge/form'
import { sendMedia } from './edge/send-media'

const BYTES_PER_METER = 100
const editedText = api.editPack.form.omit({ cover: true })

export function packSharingRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, media, transact } = platform

	function receivePack(request: FastifyRequest, authorId?: string): Promise<SharedPack> {
		return media.draft(async (draft) => {
			const { fields, files } = await receiveForm(request, draft, {
				cover: 'covers',
				archive: 'archives',
			})
			const details = parseInput(api.packDetails, fields, 'body')
			if (!files.archive) throw invalidInput('archive', "Attach the pack's zip file.")
			return addPack(
				platform,
				{ ...details, coverKey: files.cover, archive: files.archive },
				authorId,
			)
		})
	}

	edge.handle(api.sharePack, async ({ caller, request }) => {
		await admitUpload(platform, caller.playerId)
		return receivePack(request, caller.playerId)
	})

	edge.handle(api.importOfficialPack, ({ request }) => receivePack(request))

	edge.handle(api.listMyPacks, ({ caller, query }) => packsOf(db, caller.playerId, query))

	edge.handle(api.getPackReview, async ({ caller, params }) => {
		requireReviewable(await loadPackRow(db, params.id), caller)
		return loadSharedPack(db, params.id)
	})

	edge.handle(
		api.editPack,
		async ({ caller, params, request }) => {
			requireEditable(await loadPackRow(db, params.id), caller.playerId)
			return media.draft(async (draft) => {
				const { fields, files } = await receiveForm(request, draft, { cover: 'covers' })
				const edit = { ...parseInput(editedText, fields, 'body'), coverKey: files.cover }
				return editSharedPack(platform, caller.playerId, params.id, edit)
			})
		},
		{ perMinute: 20 },
	)

	edge.handle(api.withdrawPack, ({ caller, params }) =>
		transact((tx) => withdraw(tx, params.id, caller.playerId)),
	)

	edge.handle(api.listPendingPacks, ({ query }) => pendingPacks(db, query))

	edge.handle(api.publishPack, ({ params, body }) => publish(platform, params.id, body), {
		bodyBytes: api.MAX_CHARTS_IN_PACK * BYTES_PER_METER,
	})

	edge.handle(api.rejectPack, ({ params, body }) => transact((tx) => reject(tx, params.id, body)))

	edge.handle(
		api.downloadPack,
		async (call) => {
			const viewer = call.caller.kind === 'session' ? call.caller : undefined
			const key = archiveKeyFor(await loadPackRow(db, call.params.id), viewer)
			return sendMedia(media, call, key, {
				'cache-control': 'private, no-cache',
				'content-disposition': `attachment; filename="${call.params.id}.zip"`,
			})
		},
		{ perMinute: 30 },
	)
}
