import type { FastifyInstance } from 'fastify'
import { SECOND } from '#platform/clock'

/** For a body of 64 KB at most, on a weak signal. */
export const BODY_PATIENCE = 30 * SECOND

/**
 * Cuts off a sender who stops half way, also after the request has been refused. Node's own limit is
 * one for all requests, and an upload may take an hour: `receiveForm` watches those itself.
 */
export function cutOffSlowBodies(app: FastifyInstance): void {
	app.addHook('onRequest', (request, reply, done) => {
		const { raw } = request
		if (raw.headers['content-length'] ?? raw.headers['transfer-encoding']) {
			const deadline = setTimeout(() => {
				const isUploading =
					request.routeOptions.config.contract?.form !== undefined && !reply.sent
				if (!raw.complete && !isUploading) raw.destroy()
			}, BODY_PATIENCE).unref()
			raw.once('close', () => clearTimeout(deadline))
		}
		done()
	})
}
