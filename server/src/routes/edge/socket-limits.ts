import { SECOND } from '#platform/clock'
import type { Connection, Sockets } from '#platform/sockets'

const MAX_SOCKETS_PER_PLAYER = 10
const MAX_FRAMES = 100
const FRAME_WINDOW = 10 * SECOND
const POLICY_VIOLATION = 1008

/** The oldest goes, since it is the likeliest to be dead already. */
export function limitSockets(sockets: Sockets, playerId: string): void {
	for (const connection of sockets.of(playerId).slice(0, -MAX_SOCKETS_PER_PLAYER)) {
		sockets.remove(connection)
		connection.socket.close(POLICY_VIOLATION, 'too many sockets')
	}
}

/** Counts a frame, and closes the socket if it is one too many. */
export function admitFrame(connection: Connection, now: Date): boolean {
	// The clock may have been set back.
	if (Math.abs(now.getTime() - connection.countingSince) >= FRAME_WINDOW) {
		connection.countingSince = now.getTime()
		connection.framesCounted = 0
	}
	if (++connection.framesCounted <= MAX_FRAMES) return true
	connection.socket.close(POLICY_VIOLATION, 'too many frames')
	return false
}
