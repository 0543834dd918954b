import send from '@fastify/send'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Media } from '#platform/media/media'
import { notFound } from '#platform/refusal'

/** Streams a stored file, with ranges and conditional requests. */
export async function sendMedia(
	media: Media,
	{ request, reply }: { request: FastifyRequest; reply: FastifyReply },
	key: string,
	headers: Record<string, string>,
): Promise<FastifyReply> {
	const file = await send(request.raw, key, { root: media.folder, cacheControl: false })
	if (file.statusCode === 404) throw notFound('file')
	return reply
		.code(file.statusCode)
		.headers({ ...file.headers, ...headers })
		.send(file.stream)
}
