import multipart from '@fastify/multipart'
import websocket from '@fastify/websocket'
import type { FastifyInstance } from 'fastify'
import { scheduleJobs } from '#jobs/index'
import { startLive } from '#live/index'
import { fillNameKeys } from '#features/accounts/fill-name-keys'
import { openPlatform, type Platform, type PlatformOverrides } from '#platform/platform'
import { OperatorError } from '#platform/refusal'
import type { Settings } from '#platform/settings'
import { drain } from '#routes/edge/drain'
import { Edge } from '#routes/edge/edge'
import { createHttp, guardRoutes } from '#routes/edge/http'
import { collectOpenApi } from '#routes/edge/openapi'
import { cutOffSlowBodies } from '#routes/edge/slow-bodies'
import { serveSocket, SOCKET_OPTIONS } from '#routes/edge/socket'
import { TOPICS } from '#routes/index'

export interface ServerOptions extends PlatformOverrides {
	/** Adds to the server before it listens, as the demo adds its pages. */
	extend?: (app: FastifyInstance, platform: Platform) => void | Promise<void>
}

export interface RunningServer {
	url: string
	platform: Platform
	/** Finishes the requests under way, then closes. */
	stop: () => Promise<void>
}

export async function startServer(
	settings: Settings,
	options: ServerOptions = {},
): Promise<RunningServer> {
	const platform = await openPlatform(settings, options)
	await fillNameKeys(platform)
	const app = createHttp(platform)
	cutOffSlowBodies(app)
	await app.register(websocket, SOCKET_OPTIONS)
	await app.register(multipart)
	await guardRoutes(app, platform)
	await collectOpenApi(app)
	await options.extend?.(app, platform)

	scheduleJobs(platform)
	const live = startLive(platform)
	const edge = new Edge(app, platform)
	for (const addTopic of TOPICS) await addTopic(edge, live)
	serveSocket(edge)
	await app.ready()

	const stop = async (): Promise<void> => {
		await drain(app)
		await platform.close()
	}
	const { HOST: host, PORT: port } = settings
	const url = await app.listen({ host, port, backlog: 4096 }).catch(async (error: Error) => {
		await stop()
		throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`)
	})
	return { url, platform, stop }
}
