import { frameToServer, SESSION_ENDED, SOCKET_PATH } from '@rhythm/core/contract/frames'
import { route } from '@rhythm/core/contract/route'
import { z } from 'zod'
import { sessionsEnded } from '#features/accounts/events'
import { liveSessionIds, type Session } from '#features/accounts/sessions'
import { SECOND } from '#platform/clock'
import { eventsMissed } from '#platform/event-bus'
import { parseInput } from '#platform/parse-input'
import { invalidInput } from '#platform/refusal'
import { Connection } from '#platform/sockets'
import type { Edge } from './edge'
import { toRefusal } from './errors'

export const MAX_FRAME_BYTES = 32_000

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
	const { sockets, bus, jobs, db, log } = edge.platform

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

	async function closeEnded(connections: readonly Connection[]): Promise<void> {
		if (connections.length === 0) return
		const live = await liveSessionIds(
			db,
			connections.map(({ sessionId }) => sessionId),
		)
		for (const { sessionId, socket } of connections) {
			if (!live.has(sessionId)) socket.close(SESSION_ENDED, 'session ended')
		}
	}

	edge.app.get(
		SOCKET_PATH,
		{ websocket: true, config: { contract: openSocket } },
		(socket, request) => {
			const { playerId, sessionId } = request.caller as Session
			const connection = new Connection(socket, playerId, sessionId)
			sockets.add(connection)
			let turn: Promise<unknown> = Promise.all(
				edge.connectHandlers.map((handler) => handler(connection)),
			).catch((error: unknown) => socket.close(1013, toRefusal(error, log, SOCKET_PATH).code))
			socket.on('message', (data: Buffer) => {
				turn = turn.then(() => receive(connection, data.toString()))
			})
			socket.on('close', () => {
				sockets.remove(connection)
				for (const handler of edge.closeHandlers) handler(connection)
			})
		},
	)

	bus.on(sessionsEnded, (ended) =>
		closeEnded(ended.flatMap(({ playerId }) => sockets.of(playerId))),
	)
	bus.on(eventsMissed, async () => {
		await closeEnded(sockets.all())
		for (const connection of sockets.all()) connection.send({ type: 'resync' })
	})
	// A process can die between a sign-out's commit and its event.
	jobs.every(30 * SECOND, 'close sockets of ended sessions', () => closeEnded(sockets.all()))
}
