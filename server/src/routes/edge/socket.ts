import type { WebsocketPluginOptions } from '@fastify/websocket'
import { frameToServer, SOCKET_PATH } from '@rhythm/core/contract/frames'
import { route } from '@rhythm/core/contract/route'
import type { WebSocket } from 'ws'
import { z } from 'zod'
import { type Session } from '#features/accounts/sessions'
import { closeEndedSockets } from '#live/sessions'
import { batched } from '#platform/batch'
import { SECOND } from '#platform/clock'
import { parseInput } from '#platform/parse-input'
import { invalidInput } from '#platform/refusal'
import { Connection } from '#platform/sockets'
import type { Edge } from './edge'
import { toRefusal } from './errors'
import { admitFrame, limitSockets } from './socket-limits'

const MAX_FRAME_BYTES = 64_000
const PROBE_INTERVAL = 30 * SECOND
const TRY_AGAIN_LATER = 1013

export const SOCKET_OPTIONS: WebsocketPluginOptions = { options: { maxPayload: MAX_FRAME_BYTES } }

const openSocket = route({
	method: 'GET',
	path: SOCKET_PATH,
	summary: 'Open the WebSocket. The session token goes in the query',
	access: ['session'],
	query: z.object({ token: z.string() }),
	answers: { 101: z.undefined() },
})

const withClientId = z.object({ clientId: z.string().max(100) })

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text)
	} catch {
		throw invalidInput('frame', 'This is not valid JSON.')
	}
}

export function serveSocket(edge: Edge): void {
	const { sockets, db, log, clock, settings } = edge.platform
	const limited = settings.FLOOD_LIMITS !== 'off'

	async function receive(connection: Connection, text: string): Promise<void> {
		let sent: unknown
		try {
			sent = parseJson(text)
			const frame = parseInput(frameToServer, sent, 'frame')
			await edge.frameHandlers.get(frame.type)?.(connection, frame)
		} catch (error) {
			const { code, message } = toRefusal(error, log, SOCKET_PATH)
			connection.send({ type: 'error', code, message, ...withClientId.safeParse(sent).data })
		}
	}

	const recheck = batched(async (connections: readonly Connection[]) => {
		await closeEndedSockets(db, connections)
		return [...connections]
	})

	/** A broken link or a malformed frame is no fault of ours, and `ws` has already begun to close. */
	function drop(this: WebSocket, err: Error): void {
		log.debug({ err }, 'socket failed')
		this.terminate()
	}

	function accept(socket: WebSocket, { playerId, sessionId }: Session): void {
		const connection = new Connection(socket, playerId, sessionId)
		sockets.add(connection)
		if (limited) limitSockets(sockets, playerId)
		let turn: Promise<unknown> = Promise.all([
			...edge.connectHandlers.map((handler) => handler(connection)),
			// A sign-out between the token's check and now found no socket to close.
			recheck(connection),
		]).catch((error: unknown) =>
			socket.close(TRY_AGAIN_LATER, toRefusal(error, log, SOCKET_PATH).code),
		)
		socket.on('message', (data: Buffer) => {
			if (
				socket.readyState !== socket.OPEN ||
				(limited && !admitFrame(connection, clock.now()))
			)
				return
			turn = turn.then(() =>
				connection.ended ? undefined : receive(connection, data.toString()),
			)
		})
		socket.on('pong', () => (connection.responsive = true))
		socket.on('close', () => {
			sockets.remove(connection)
			for (const handler of edge.closeHandlers) handler(connection)
		})
	}

	// The reply and the plugin's error listener would each keep the whole request in memory for as
	// long as the socket is open.
	edge.app.get(
		SOCKET_PATH,
		{
			websocket: true,
			config: { contract: openSocket },
			preHandler(request, reply, done) {
				if (request.ws) reply.raw.detachSocket(request.socket)
				done()
			},
		},
		(socket, request) =>
			accept(socket.removeAllListeners('error').on('error', drop), request.caller as Session),
	)

	// Not a job: an answer takes real time, however far the clock is moved.
	const probing = setInterval(() => void sockets.probe(), PROBE_INTERVAL).unref()
	edge.app.addHook('onClose', () => clearInterval(probing))
}
