import * as api from '@rhythm/core/contract/pack-sharing'
import type { FastifyReply } from 'fastify'
import { createDownloadLink, makerOfLink } from '#features/library/download-links'
import { fileKeyFor, loadPackRow, type Viewer } from '#features/library/pack-access'
import type { Edge } from './edge/edge'
import { sendMedia } from './edge/send-media'

const DOWNLOADS = { perMinute: 30 }

/** A title may hold any character, so all but the plainest are escaped (RFC 8187). */
function attachmentNamed(title: string, fallback: string): string {
	const name = Buffer.from(title)
		.toString('latin1')
		.replace(/[^\w.-]/g, (byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`)
	return `attachment; filename="${fallback}.zip"; filename*=UTF-8''${name}.zip`
}

export function packFileRoutes(edge: Edge): void {
	const { db, clock, media } = edge.platform

	async function sendZip(
		call: Parameters<typeof sendMedia>[1],
		packId: string,
		viewer?: Viewer,
	): Promise<FastifyReply> {
		const pack = await loadPackRow(db, packId)
		return sendMedia(media, call, fileKeyFor(pack, 'archive', viewer), {
			'cache-control': 'private, no-cache',
			'content-disposition': attachmentNamed(pack.title, pack.id),
		})
	}

	edge.handle(
		api.downloadPack,
		(call) =>
			sendZip(call, call.params.id, call.caller.kind === 'session' ? call.caller : undefined),
		DOWNLOADS,
	)

	edge.handle(
		api.makeDownloadLink,
		async ({ caller, params }) => {
			// It refuses whoever could not fetch the zip themselves.
			fileKeyFor(await loadPackRow(db, params.id), 'archive', caller)
			return createDownloadLink(db, params.id, caller.sessionId, clock.now())
		},
		DOWNLOADS,
	)

	edge.handle(
		api.followDownloadLink,
		async (call) => {
			const { params, query } = call
			return sendZip(
				call,
				params.id,
				await makerOfLink(db, params.id, query.token, clock.now()),
			)
		},
		DOWNLOADS,
	)

	edge.handle(api.getPackCover, async (call) => {
		const key = fileKeyFor(await loadPackRow(db, call.params.id), 'cover', call.caller)
		return sendMedia(media, call, key, { 'cache-control': 'no-store' })
	})
}
