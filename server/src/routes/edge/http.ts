import type { Server } from 'node:http'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import Fastify, {
	LogController,
	type FastifyInstance,
	type FastifyReply,
	type FastifyRequest,
} from 'fastify'
import { clockShift, MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'
import { invalidInput, notFound, TooMany } from '#platform/refusal'
import { createIdentify } from './callers'
import { sendError } from './errors'

const MAX_JSON_BYTES = 64_000
const CALLS_PER_MINUTE = 1200

/**
 * No answer of the API is a page, so a browser may not run, frame or reinterpret one. Nor may it be
 * kept: a phone's HTTP cache is on disk, and outlives sign-out. Pictures and pages set their own.
 */
const SECURITY_HEADERS = {
	'cache-control': 'no-store',
	'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
	'x-content-type-options': 'nosniff',
}

function tokenOf(request: FastifyRequest): string | undefined {
	// A browser cannot set a header on a socket.
	if (request.ws) return new URLSearchParams(request.url.split('?')[1]).get('token') ?? undefined
	return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}

/** Where a request comes from: an IPv4 address, or the IPv6 /64 that one subscriber holds whole. */
export function networkOf({ ip }: FastifyRequest): string {
	return normalizeIP(ip)
}

function rateKeyOf(request: FastifyRequest): string {
	const { caller } = request
	if (caller?.kind === 'session') return caller.playerId
	return caller && 'deviceId' in caller ? caller.deviceId : networkOf(request)
}

/** Clients label an empty body as they like, so only a body with content must be JSON. */
function parseJsonBodies(app: FastifyInstance): void {
	const parseJson = app.getDefaultJsonParser('error', 'error')
	app.removeAllContentTypeParsers()
	app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
		if (body === '') return done(null, undefined)
		void parseJson(request, body, (error, parsed) =>
			done(error && invalidInput('body', 'This is not valid JSON.'), parsed),
		)
	})
}

export function createHttp({ log, settings }: Platform): FastifyInstance {
	const app = Fastify<Server>({
		loggerInstance: log,
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: MAX_JSON_BYTES,
		trustProxy: settings.TRUST_PROXY,
		// No hook runs for such a request, so nothing else would cut off a body that never ends.
		frameworkErrors: (error, request, reply: FastifyReply) =>
			sendError(error, request, reply.header('connection', 'close')),
		// A request that arrives while we drain can still be served.
		return503OnClosing: false,
	})
	app.addHook('onRequest', (_, reply, done) => {
		reply.headers(SECURITY_HEADERS)
		done()
	})
	parseJsonBodies(app)
	app.setErrorHandler(sendError)
	app.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply))
	if (log.isLevelEnabled('debug')) {
		app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
			log.debug({ method, route: routeOptions.url, statusCode, elapsedTime }, 'answered')
		})
	}
	return app
}

/** Checks the token, then the caller's rate, before any body is read. */
export async function guardRoutes(app: FastifyInstance, platform: Platform): Promise<void> {
	const identify = createIdentify(platform)
	app.decorateRequest('caller', undefined)
	app.addHook('onRequest', async (request) => {
		const { access = 'none', takesEndedPlayTokens } = request.routeOptions.config.contract ?? {}
		if (access !== 'none')
			request.caller = await identify(tokenOf(request), access, takesEndedPlayTokens)
	})
	if (platform.settings.FLOOD_LIMITS === 'off') return
	await app.register(rateLimit, {
		hook: 'preParsing',
		max: CALLS_PER_MINUTE,
		timeWindow: MINUTE,
		cache: 50_000,
		// The plugin's window would last until a clock that was set back had caught up.
		keyGenerator: (request) => `${clockShift()} ${rateKeyOf(request)}`,
		allowList: ({ caller }) => caller?.kind === 'operator',
		errorResponseBuilder: (_, { ttl }) =>
			new TooMany('too_many_requests', 'Too many requests.', ttl),
	})
}
