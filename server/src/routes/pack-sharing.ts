import * as api from '@rhythm/core/contract/pack-sharing'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { withdraw, withdrawOfficial } from '#features/library/edit-pack'
import { loadPackRow, requireEditable, requireReviewable } from '#features/library/pack-access'
import { createSongReader } from '#features/library/pack-songs'
import { findPublishedTwins } from '#features/library/published-twins'
import { readZip } from '#features/library/read-zip'
import { reviewBlocker } from '#features/library/review-pack'
import { loadSharedPackHead, packsOf, pendingPacks } from '#features/library/shared-packs'
import { admitUpload, countUpload } from '#features/library/upload-quota'
import { type AddedPack, addSharedPack, importPack, type PackUpload } from '#flows/add-pack'
import { editSharedPack, resubmitSharedPack } from '#flows/edit-shared-pack'
import { publish, reject } from '#flows/review-pack'
import { Json } from '#platform/json'
import { parseInput } from '#platform/parse-input'
import { invalidInput } from '#platform/refusal'
import type { Edge } from './edge/edge'
import { receiveForm } from './edge/form'

type SharedPack = ServedAnswer<typeof api.getPackReview>

const BYTES_PER_METER = 100
const FILES = { cover: 'covers', archive: 'archives' } as const
const sharedText = api.sharePack.form.omit({ cover: true, archive: true })
const editedText = api.editPack.form.omit({ cover: true, archive: true })

export function packSharingRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, media, transact } = platform
	const { reviewedSongsOf } = createSongReader(db)

	/** The version is read before the songs, so a decision on songs that changed meanwhile is refused. */
	async function showSharedPack(packId: string): Promise<Json<SharedPack>> {
		const head = await loadSharedPackHead(db, packId)
		return Json.object<SharedPack>({ ...head, songs: await reviewedSongsOf(packId) })
	}

	async function receivePack(
		{ request, reply }: { request: FastifyRequest; reply: FastifyReply },
		add: (upload: PackUpload) => Promise<AddedPack>,
	): Promise<Json<SharedPack>> {
		const { packId, isRepeat } = await media.draft(async (draft) => {
			const { fields, files } = await receiveForm(request, draft, FILES)
			const details = parseInput(sharedText, fields, 'body')
			if (!files.archive) throw invalidInput('archive', "Attach the pack's zip file.")
			return add({ ...details, coverKey: files.cover, zip: await readZip(files.archive) })
		})
		reply.code(isRepeat ? 200 : 201)
		return showSharedPack(packId)
	}

	edge.handle(api.sharePack, async (call) => {
		const { playerId } = call.caller
		await admitUpload(platform, playerId)
		return receivePack(call, (upload) => addSharedPack(platform, playerId, upload))
	})

	edge.handle(api.importOfficialPack, (call) =>
		receivePack(call, (upload) => importPack(platform, upload)),
	)

	edge.handle(api.withdrawOfficialPack, async ({ params }) => {
		const { id, title } = await transact((tx) => withdrawOfficial(tx, params.id))
		return { id, title }
	})

	edge.handle(api.listMyPacks, ({ caller, query }) => packsOf(db, caller.playerId, query))

	edge.handle(api.getPackReview, async ({ caller, params }) => {
		requireReviewable(await loadPackRow(db, params.id), caller)
		return showSharedPack(params.id)
	})

	edge.handle(
		api.editPack,
		async ({ caller: { playerId }, params, request }) => {
			requireEditable(await loadPackRow(db, params.id), playerId)
			await media.draft(async (draft) => {
				const { fields, files } = await receiveForm(request, draft, FILES)
				const details = parseInput(editedText, fields, 'body')
				if (files.archive) await countUpload(platform, playerId)
				const zip = files.archive && (await readZip(files.archive))
				await editSharedPack(platform, playerId, params.id, {
					...details,
					coverKey: files.cover,
					zip,
				})
			})
			return showSharedPack(params.id)
		},
		{ perMinute: 20 },
	)

	edge.handle(api.withdrawPack, async ({ caller, params }) => {
		await transact((tx) => withdraw(tx, params.id, caller.playerId))
		return showSharedPack(params.id)
	})

	edge.handle(api.resubmitPack, async ({ caller, params }) => {
		await resubmitSharedPack(platform, caller.playerId, params.id)
		return showSharedPack(params.id)
	})

	edge.handle(api.listPendingPacks, ({ caller, query }) =>
		pendingPacks(db, caller.playerId, query),
	)

	edge.handle(api.getReviewNotes, async ({ caller, params }) => ({
		blockedBy: await reviewBlocker(db, await loadPackRow(db, params.id), caller.playerId),
		twins: await findPublishedTwins(db, params.id),
	}))

	edge.handle(
		api.publishPack,
		async ({ caller, params, body }) => {
			await publish(platform, { ...body, moderatorId: caller.playerId, packId: params.id })
			return showSharedPack(params.id)
		},
		{ bodyBytes: api.MAX_CHARTS_IN_PACK * BYTES_PER_METER },
	)

	edge.handle(api.rejectPack, async ({ caller, params, body }) => {
		await reject(platform, { ...body, moderatorId: caller.playerId, packId: params.id })
		return showSharedPack(params.id)
	})
}
