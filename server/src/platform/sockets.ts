import { setImmediate as nextTurn } from 'node:timers/promises'
import type { ServedFrame } from '@rhythm/core/contract/frames'
import type { WebSocket } from 'ws'
import { Json } from './json'

/** A reader this far behind is dropped; it catches up over HTTP when it reconnects. */
const MAX_UNSENT_BYTES = 1_000_000

/** A write takes about 10 µs, so this many keep a request waiting for a few milliseconds. */
const WRITES_PER_TURN = 500

export class Connection {
	/** Whether it has answered the last probe. */
	responsive = true
	/** Its session is over, so the frames that still wait their turn are dropped. */
	ended = false
	framesCounted = 0
	countingSince = 0

	constructor(
		readonly socket: WebSocket,
		readonly playerId: string,
		readonly sessionId: string,
	) {}

	send(frame: ServedFrame): void {
		this.sendJson(Json.of(frame))
	}

	/** For one frame that goes to many: serialise it once. */
	sendJson(json: Json<ServedFrame>): void {
		if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate()
		else this.socket.send(json.bytes, { binary: false })
	}
}

/** The sockets open on this process. */
export class Sockets {
	private readonly byPlayer = new Map<string, readonly Connection[]>()
	private writes = 0

	add(connection: Connection): void {
		this.byPlayer.set(connection.playerId, [...this.of(connection.playerId), connection])
	}

	remove(connection: Connection): void {
		const others = this.of(connection.playerId).filter((other) => other !== connection)
		if (others.length > 0) this.byPlayer.set(connection.playerId, others)
		else this.byPlayer.delete(connection.playerId)
	}

	/** Oldest first. */
	of(playerId: string): readonly Connection[] {
		return this.byPlayer.get(playerId) ?? []
	}

	has(playerId: string): boolean {
		return this.byPlayer.has(playerId)
	}

	all(): Connection[] {
		return [...this.byPlayer.values()].flat()
	}

	send(playerId: string, frame: ServedFrame): void {
		for (const connection of this.of(playerId)) connection.send(frame)
	}

	/** Sends one frame to many players, letting other work run in between. */
	async broadcast(playerIds: readonly string[], frame: ServedFrame): Promise<void> {
		const json = Json.of(frame)
		const connections = playerIds.flatMap((playerId) => this.of(playerId))
		await this.paced(connections, (connection) => connection.sendJson(json))
	}

	/** Drops the sockets that did not answer the last probe, and probes the rest. */
	async probe(): Promise<void> {
		await this.paced(this.all(), (connection) => {
			if (!connection.responsive) return connection.socket.terminate()
			connection.responsive = false
			connection.socket.ping()
		})
	}

	async paced(
		connections: readonly Connection[],
		write: (connection: Connection) => void,
	): Promise<void> {
		for (const connection of connections) {
			write(connection)
			if (++this.writes % WRITES_PER_TURN === 0) await nextTurn()
		}
	}
}
