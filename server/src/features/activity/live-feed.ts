import type { FeedScope } from '@rhythm/core/contract/activity'
import type { ServedFrame } from '@rhythm/core/contract/frames'
import { Json } from '#platform/json'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import type { Narrowing } from './events'
import { loadNewPlays } from './new-plays'
import { loadWithdrawals } from './withdrawals'

type PlaysFrame = Extract<ServedFrame, { type: 'feed.plays' }>

/** Keeps the feeds that are open on this process's sockets up to date. */
export class LiveFeed {
	private readonly scopes = new Map<Connection, FeedScope>()
	readonly newPlayIds: string[] = []
	readonly narrowings: Narrowing[] = []
	readonly removedPlayerIds: string[] = []

	constructor(private readonly platform: Platform) {}

	watch(connection: Connection, scope: FeedScope): void {
		const { socket } = connection
		// Frames are handled in turn, so the socket may have closed since it asked.
		if (socket.readyState !== socket.OPEN) return
		this.scopes.set(connection, scope)
		connection.send({ type: 'feed.watching', scope })
	}

	stop(connection: Connection): void {
		this.scopes.delete(connection)
	}

	/**
	 * Sends what has been gathered since the last call. Call it on a fixed timer: if plays set the
	 * timer off, the timing of frames would reveal when hidden plays were made.
	 */
	async flush(): Promise<void> {
		const { db, sockets } = this.platform
		const playIds = this.newPlayIds.splice(0)
		const narrowings = this.narrowings.splice(0)
		const removedIds = this.removedPlayerIds.splice(0)
		if (this.scopes.size === 0 || playIds.length + narrowings.length + removedIds.length === 0)
			return

		const connections = [...this.scopes.keys()]
		const viewerIds = connections.map(({ playerId }) => playerId)
		const withdrawnFrom = await loadWithdrawals(db, narrowings, viewerIds)
		const playsFor = await loadNewPlays(db, playIds, viewerIds)
		await sockets.paced(connections, (connection) => {
			const scope = this.scopes.get(connection)
			if (!scope) return
			for (const playerId of [...removedIds, ...withdrawnFrom(connection.playerId, scope)])
				connection.send({ type: 'feed.withdrawn', playerId })
			const rows = playsFor(connection.playerId, scope)
			if (rows.length === 0) return
			connection.sendJson(
				Json.object<PlaysFrame>({ type: 'feed.plays', scope, rows: Json.array(rows) }),
			)
		})
	}
}
