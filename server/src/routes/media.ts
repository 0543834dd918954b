import { getPicture } from '@rhythm/core/contract/media'
import { notFound } from '#platform/refusal'
import { isPictureServed } from '#visibility/pictures'
import type { Edge } from './edge/edge'
import { sendMedia } from './edge/send-media'

export function mediaRoutes(edge: Edge): void {
	const { db, media } = edge.platform

	edge.handle(
		getPicture,
		async (call) => {
			const key = `${call.params.kind}/${call.params.name}`
			if (!(await isPictureServed(db, key))) throw notFound('picture')
			return sendMedia(media, call, key, { 'cache-control': 'private, max-age=3600' })
		},
		// Scrolling a list asks for a picture a row, and an arcade's players share one address.
		{ perMinute: 6000 },
	)
}
