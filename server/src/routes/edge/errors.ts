import type { ErrorAnswer } from '@rhythm/core/contract/fields'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { isDeadlock, isDiskFull, isOutage } from '#platform/database/errors'
import type { Log } from '#platform/log'
import { Refusal, TooMany } from '#platform/refusal'

export function diskFull(): Refusal {
	return new Refusal(503, 'disk_full', "The server's disk is full, so it can store nothing new.")
}

/** Turns any failure into what its caller is told, and logs those that are our fault. */
export function toRefusal(
	error: unknown,
	log: Pick<Log, 'warn' | 'error'>,
	route?: string,
): Refusal {
	if (error instanceof Refusal) return error
	const { statusCode = 500, message } = error as FastifyError
	if (statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large.')
	if (statusCode === 404) return new Refusal(404, 'not_found', 'No such route.')
	if (statusCode < 500) return new Refusal(400, 'invalid_input', message)
	if (isDiskFull(error)) {
		log.error({ err: error, route }, 'disk full')
		return diskFull()
	}
	if (isOutage(error)) {
		log.warn({ err: error, route }, 'database unavailable')
		return new Refusal(
			503,
			'unavailable',
			'The server cannot reach its database. Try again shortly.',
		)
	}
	if (isDeadlock(error)) {
		log.warn({ err: error, route }, 'deadlock')
		return new Refusal(503, 'unavailable', 'The server is busy. Try again shortly.')
	}
	log.error({ err: error, route }, 'request failed')
	return new Refusal(500, 'server_error', 'Something went wrong on the server.')
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
	const refusal = toRefusal(error, request.log, request.routeOptions.url)
	const { status, code, message, field } = refusal
	const retryAfter = refusal instanceof TooMany ? refusal.retryAfter : undefined
	if (retryAfter) reply.header('retry-after', retryAfter)
	void reply.code(status).send({ code, message, field, retryAfter } satisfies ErrorAnswer)
}
