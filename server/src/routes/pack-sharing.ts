import * as api from '@rhythm/core/contract/pack-sharing'
import type { FastifyRequest } from 'fastify'
import { withdraw } from '#features/library/edit-pack'
import {
	fileKeyFor,
	loadPackRow,
	requireEditable,
	requireReviewable,
} from '#features/library/pack-access'
import { loadSharedPack, packsOf, pendingPacks } from '#features/library/shared-packs'
import { admitUpload } from '#features/library/upload-quota'
import { addPack } from '#flows/add-pack'
import { editSharedPack } from '#flows/edit-shared-pack'
import { publish, reject } from '#flows/review-pack'
import { parseInput } from '#platform/parse-input'
import { invalidInput } from '#platform/refusal'
import type { Edge } from './edge/edge'
import { receiveForm } from './edge/form'
import { sendMedia } from './edge/send-media'

const BYTES_PER_METER = 100
const sharedText = api.sharePack.form.omit({ cover: true, archive: true })
const editedText = api.editPack.form.omit({ cover: true })

export function packSharingRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, media, transact } = platform

	function receivePack(request: FastifyRequest, authorId?: string): ReturnType<typeof addPack> {
		return media.draft(async (draft) => {
			const { fields, files } = await receiveForm(request, draft, {
				cover: 'covers',
				archive: 'archives',
			})
			const details = parseInput(sharedText, fields, 'body')
			if (!files.archive) throw invalidInput('archive', "Attach the pack's zip file.")
			return addPack(
				platform,
				{ ...details, coverKey: files.cover, archive: files.archive },
				authorId,
			)
		})
	}

	edge.handle(api.sharePack, async ({ caller, request, reply }) => {
		await admitUpload(platform, caller.playerId)
		const { pack, isRepeat } = await receivePack(request, caller.playerId)
		reply.code(isRepeat ? 200 : 201)
		return pack
	})

	edge.handle(api.importOfficialPack, async ({ request }) => (await receivePack(request)).pack)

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

	edge.handle(api.listPendingPacks, ({ caller, query }) =>
		pendingPacks(db, caller.playerId, query),
	)

	edge.handle(
		api.publishPack,
		({ caller, params, body }) =>
			publish(platform, { ...body, moderatorId: caller.playerId, packId: params.id }),
		{
			bodyBytes: api.MAX_CHARTS_IN_PACK * BYTES_PER_METER,
		},
	)

	edge.handle(api.rejectPack, ({ caller, params, body }) =>
		reject(platform, { ...body, moderatorId: caller.playerId, packId: params.id }),
	)

	edge.handle(
		api.downloadPack,
		async (call) => {
			const viewer = call.caller.kind === 'session' ? call.caller : undefined
			const key = fileKeyFor(await loadPackRow(db, call.params.id), 'archive', viewer)
			return sendMedia(media, call, key, {
				'cache-control': 'private, no-cache',
				'content-disposition': `attachment; filename="${call.params.id}.zip"`,
			})
		},
		{ perMinute: 30 },
	)

	edge.handle(api.getPackCover, async (call) => {
		const key = fileKeyFor(await loadPackRow(db, call.params.id), 'cover', call.caller)
		return sendMedia(media, call, key, { 'cache-control': 'no-store' })
	})
}
