import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import type { FrameToApp } from '@rhythm/core/contract/frames'
import { sharePack } from '@rhythm/core/contract/pack-sharing'
import { submitPlay } from '@rhythm/core/contract/plays'
import type { Route } from '@rhythm/core/contract/route'
import { type RequestParts, requestRoute } from '#cli/api-client'
import { startChat } from '../chat'
import type { Client } from '../client'
import { packForm, packZip } from '../pack-files'
import type { ServeProcess } from '../serve-process'
import { TestSocket } from '../socket'
import type { Game, Player } from '../world'
import { via } from './rig'

export const KINDS = ['plays', 'messages', 'packs'] as const
type Kind = (typeof KINDS)[number]
export const SONGS_PER_PACK = 3
export const METERS = [3, 7, 11]

const PAUSE_AFTER_REFUSAL = 50
const MAX_REST = 2000

/** The stored row's id, or the refusal's code. Neither, when the connection broke. */
interface Outcome {
	id?: string
	code?: string
}

async function post(client: Client, route: Route, parts: RequestParts): Promise<Outcome> {
	return requestRoute(client, route, parts)
		.then((response) => response.json() as Promise<Outcome>)
		.catch(() => ({}))
}

function sendMessage({ socket }: TestSocket, conversationId: string): Promise<Outcome> {
	const clientId = randomUUID()
	return new Promise((resolve) => {
		const broke = (): void => resolve({})
		const sent = { type: 'message.send', clientId, conversationId, text: clientId }
		const send = (): void => socket.send(JSON.stringify(sent), (error) => error && broke())
		socket.once('close', broke).on('message', function hear(data: Buffer) {
			const frame = JSON.parse(data.toString()) as FrameToApp
			// An outage just after the commit loses the answer. A repeat is stored once.
			if (frame.type === 'resync') send()
			if (!('clientId' in frame) || frame.clientId !== clientId) return
			socket.off('close', broke).off('message', hear)
			resolve(frame.type === 'error' ? { code: frame.code } : { id: frame.message.id })
		})
		send()
	})
}

/** Two players who play, chat and upload over and over, and remember what was acknowledged. */
export class Traffic {
	readonly acknowledged: Record<Kind, string[]> = { plays: [], messages: [], packs: [] }
	readonly refusals: Record<Kind, string[]> = { plays: [], messages: [], packs: [] }
	private playCount = 0

	private constructor(
		readonly players: [Player, Player],
		readonly conversationId: string,
		private readonly games: Game[],
		private readonly chartIds: string[],
		private readonly pack: FormData,
	) {}

	static async prepare(server: ServeProcess): Promise<Traffic> {
		const players = await Promise.all([server.player(), server.player()])
		const charts = await server.charts(2, 5, 8, 11, 14, 17)
		const songs = Array.from({ length: SONGS_PER_PACK }, () => ({ meters: METERS }))
		return new Traffic(
			players,
			await startChat(...players),
			await Promise.all(players.map((player) => server.game(player))),
			charts.map(({ id }) => id),
			await packForm({ archive: await packZip(...songs) }),
		)
	}

	/** Begins, and gives a function that stops it and waits for the writes under way. */
	async start(server: ServeProcess): Promise<() => Promise<void>> {
		const sockets = await Promise.all(
			this.players.map((player) => TestSocket.open(via(server, player))),
		)
		let stopped = false
		const repeat = async (kind: Kind, write: () => Promise<Outcome>): Promise<void> => {
			while (!stopped) {
				const began = performance.now()
				const { id, code } = await write()
				if (code) this.refusals[kind].push(code)
				if (id) this.acknowledged[kind].push(id)
				else await sleep(PAUSE_AFTER_REFUSAL)
				// An upload takes many turns of the server's event loop, and the others must leave it some.
				if (kind !== 'packs' && !stopped)
					await sleep(Math.min(2 * (performance.now() - began), MAX_REST))
			}
		}
		const author = via(server, this.players[0])
		const writers = [
			...this.games.map((game) => repeat('plays', () => this.play(via(server, game)))),
			...sockets.map((socket) =>
				repeat('messages', () => sendMessage(socket, this.conversationId)),
			),
			repeat('packs', () => post(author, sharePack, { body: this.pack })),
		]
		return async () => {
			stopped = true
			await Promise.all(writers)
			for (const { socket } of sockets) socket.close()
		}
	}

	/** Gives a function that lists the kinds with no write acknowledged since this call. */
	watchStalls(): () => Kind[] {
		const before = structuredClone(this.acknowledged)
		return () => KINDS.filter((kind) => this.acknowledged[kind].length === before[kind].length)
	}

	/** Scores keep rising, so that each play also writes a best, a rating and the rank counters. */
	private play(game: Client): Promise<Outcome> {
		const count = this.playCount++
		const chartId = this.chartIds[count % this.chartIds.length]
		const body = { id: randomUUID(), chartId, score: 500_000 + ((count * 97) % 500_000) }
		return post(game, submitPlay, { body })
	}
}
