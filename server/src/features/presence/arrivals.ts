import { and, eq, inArray } from 'drizzle-orm'
import { notify } from '#notifications/notify'
import type { Notice } from '#notifications/policies'
import type { Platform } from '#platform/platform'
import { loadPresences } from '#queries/presence'
import { friendships } from '#schema/friends'

/** Gathers arrivals for a moment, so that favourites who turn up together make one notification. */
export class Arrivals {
	private readonly playerIds = new Set<string>()

	constructor(private readonly platform: Platform) {}

	add(playerId: string): void {
		this.playerIds.add(playerId)
	}

	/**
	 * Alerts those who have the arrived players as favourites. It leaves out anyone who has no socket
	 * here, so that an alert which nobody gets does not hold back the next one.
	 */
	async sendAlerts(): Promise<void> {
		if (this.playerIds.size === 0) return
		const { db, clock, sockets, transact } = this.platform
		const arrivedIds = [...this.playerIds]
		this.playerIds.clear()

		const favourites = await db
			.select({ recipientId: friendships.playerId, senderId: friendships.otherId })
			.from(friendships)
			.where(and(inArray(friendships.otherId, arrivedIds), eq(friendships.favourite, true)))
		const connected = favourites.filter(({ recipientId }) => sockets.has(recipientId))
		if (connected.length === 0) return

		const presences = await loadPresences(db, arrivedIds, clock.now())
		const notices = connected.flatMap((pair): Notice[] => {
			const status = presences.get(pair.senderId)?.status
			return status?.online ? [{ ...pair, kind: status.playing ? 'playing' : 'online' }] : []
		})
		await transact((tx) => notify(tx, notices, clock.now()))
	}
}
