import { accountChanged, sessionsEnded } from '#features/accounts/events'
import { blockChanged, friendshipChanged, friendshipStarted } from '#features/friends/events'
import { playingChanged } from '#features/game-sign-in/events'
import { Arrivals } from '#features/presence/arrivals'
import { type ChangeBatch, ChangeQueue } from '#features/presence/change-queue'
import {
	cardChanged,
	presenceChanged,
	privacyChanged,
	watchStarted,
} from '#features/presence/events'
import { OpenProfiles } from '#features/presence/open-profiles'
import type { PlayerChanges } from '#features/presence/player-changes'
import { markAppClosed } from '#features/presence/seen'
import { sendRows, sendStatuses } from '#features/presence/tell-friends'
import { SECOND } from '#platform/clock'
import { type EventKind, eventsMissed } from '#platform/event-bus'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import { loadPresencesWithFriends } from '#queries/presence'
import { maySeeStatus } from '#visibility/rules'

/*
 * How friends learn that a player has arrived:
 * 1. A socket's connect (routes/presence.ts) or a game's sign-in writes the time to `presence`
 *    (features/presence/seen.ts). If the player was offline, that publishes `presenceChanged`.
 * 2. Every process gets the event here, and queues the player.
 * 3. `sendBatch` reads their status, settings and friends, and sends `presence.update` to each friend
 *    who has a socket on this process, unless the player is hidden.
 * 4. Within two seconds, `Arrivals` alerts those who have the player as a favourite.
 * 5. The app applies the frame to its friend list (api/live/friends.ts).
 * Every other change of status or friendship takes steps 2, 3 and 5 too.
 */

export interface LivePresence {
	/** Sends this socket the status of one player from now on, or of none. */
	watchProfile(connection: Connection, playerId: string | null): void
}

export function startLivePresence(platform: Platform): LivePresence {
	const { db, clock, bus, jobs } = platform
	const openProfiles = new OpenProfiles(platform)
	const arrivals = new Arrivals(platform)
	const queue = new ChangeQueue(sendBatch)

	async function sendBatch(batch: ChangeBatch): Promise<void> {
		const presences = await loadPresencesWithFriends(db, [...batch.keys()], clock.now())
		await sendRows(platform, batch, presences)
		await sendStatuses(platform, batch, presences)
		await openProfiles.sendChanges(batch, presences)
		for (const [playerId, presence] of presences) {
			if (batch.get(playerId)?.arrived && maySeeStatus(presence, 'friend'))
				arrivals.add(playerId)
		}
	}

	function queueOn<Event extends { playerId: string }>(
		kind: EventKind<Event>,
		fillIn: (changes: PlayerChanges, event: Event) => unknown,
	): void {
		bus.on(kind, (events) => {
			for (const event of events) fillIn(queue.about(event.playerId), event)
			return queue.flush()
		})
	}
	queueOn(presenceChanged, (changes, { arrived }) => changes.addStatus(arrived))
	queueOn(playingChanged, (changes, { started }) => changes.addStatus(started))
	queueOn(privacyChanged, (changes) => (changes.privacy = true))
	queueOn(cardChanged, (changes) => (changes.card = true))
	queueOn(friendshipChanged, (changes, { viewerId }) => changes.staleViewers.add(viewerId))
	queueOn(friendshipStarted, (changes, { viewerId }) => {
		changes.staleViewers.add(viewerId)
		changes.newFriends.add(viewerId)
	})

	/** An open profile is compared with what was last sent for it, so queueing its player is enough. */
	function recheckOpenProfiles(players: { playerId: string }[]): Promise<void> {
		for (const { playerId } of players) if (openProfiles.has(playerId)) queue.about(playerId)
		return queue.flush()
	}
	bus.on(watchStarted, recheckOpenProfiles)
	bus.on(accountChanged, recheckOpenProfiles)
	bus.on(blockChanged, recheckOpenProfiles)
	bus.on(eventsMissed, () =>
		recheckOpenProfiles(openProfiles.watched().map((playerId) => ({ playerId }))),
	)

	// An app that has been signed out cannot say so itself. Another phone's next ping undoes this.
	bus.on(sessionsEnded, (ended) =>
		Promise.all(ended.map(({ playerId }) => markAppClosed(platform, playerId))),
	)

	jobs.every(SECOND, 'send changes that a database fault held up', () => queue.flush())
	jobs.every(2 * SECOND, 'alert of favourites who arrived', () => arrivals.sendAlerts())

	return {
		watchProfile(connection, playerId) {
			if (!playerId) return openProfiles.stop(connection)
			openProfiles.start(connection, playerId)
			// The answer goes by an event, so that this socket's next frame need not wait for the queue.
			bus.deliver([watchStarted({ playerId })])
		},
	}
}
