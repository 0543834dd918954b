import type { ServedFrame } from '@rhythm/core/contract/frames'
import type { WebSocket } from 'ws'

/** A reader this far behind is dropped; it catches up over HTTP when it reconnects. */
const MAX_UNSENT_BYTES = 1_000_000

export class Connection {
	constructor(
		readonly socket: WebSocket,
		readonly playerId: string,
		readonly sessionId: string,
	) {}

	send(frame: ServedFrame): void {
		this.sendJson(JSON.stringify(frame))
	}

	/** For one frame that goes to many: serialise it once. */
	sendJson(json: string): void {
		if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate()
		else this.socket.send(json)
	}
}

/** The sockets open on this process. */
export class Sockets {
	private readonly byPlayer = new Map<string, readonly Connection[]>()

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
}
