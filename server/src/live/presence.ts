import { accountChanged } from '#features/accounts/events'
import { blockChanged, friendshipStarted, friendshipChanged } from '#features/friends/events'
import { playingChanged } from '#features/game-sign-in/events'
import { Arrivals } from '#features/presence/arrivals'
import {
	cardChanged,
	presenceChanged,
	privacyChanged,
	watchStarted,
} from '#features/presence/events'
import type { PlayerChanges } from '#features/presence/player-changes'
import { ChangeQueue } from '#features/presence/change-queue'
import { tellRows, tellStatuses } from '#features/presence/tell-friends'
import { Watches } from '#features/presence/watches'
import { SECOND } from '#platform/clock'
import { type EventKind, eventsMissed } from '#platform/event-bus'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import { loadPresences } from '#queries/presence'
import { maySeeStatus } from '#visibility/rules'

export interface LivePresence {
	/** Sends this socket the status of one player from now on, or of none. */
	watchProfile(connection: Connection, playerId: string | null): void
}

export function startLivePresence(platform: Platform): LivePresence {
	const { db, clock, bus, jobs } = platform

	const watches = new Watches(platform)
	const arrivals = new Arrivals(platform)
	const changeQueue = new ChangeQueue(async (batch) => {
		const presences = await loadPresences(db, [...batch.keys()], clock.now(), {
			withFriends: true,
		})
		await tellRows(platform, batch, presences)
		await tellStatuses(platform, batch, presences)
		await watches.tell(batch, presences)
		for (const [playerId, presence] of presences) {
			if (batch.get(playerId)?.arrived && maySeeStatus(presence, 'friend'))
				arrivals.add(playerId)
		}
	})

	/** Watchers are compared with what they were last told, so they need no word of what changed. */
	function recheckWatchers(playerIds: string[]): Promise<void> {
		for (const playerId of playerIds) if (watches.has(playerId)) changeQueue.about(playerId)
		return changeQueue.flush()
	}
	for (const kind of [watchStarted, accountChanged, blockChanged] as EventKind<{
		playerId: string
	}>[]) {
		bus.on(kind, (changes) => recheckWatchers(changes.map(({ playerId }) => playerId)))
	}
	bus.on(eventsMissed, () => recheckWatchers(watches.watched()))

	function report<Event extends { playerId: string }>(
		kind: EventKind<Event>,
		note: (changes: PlayerChanges, event: Event) => unknown,
	): void {
		bus.on(kind, (events) => {
			for (const event of events) note(changeQueue.about(event.playerId), event)
			return changeQueue.flush()
		})
	}
	report(presenceChanged, (changes, { arrived }) => changes.noteStatus(arrived))
	report(playingChanged, (changes, { started }) => changes.noteStatus(started))
	report(privacyChanged, (changes) => (changes.privacy = true))
	report(cardChanged, (changes) => (changes.card = true))
	report(friendshipChanged, (changes, { viewerId }) => changes.staleViewers.add(viewerId))
	report(friendshipStarted, (changes, { viewerId }) => {
		changes.staleViewers.add(viewerId)
		changes.newFriends.add(viewerId)
	})

	jobs.every(SECOND, 'tell changes that a database fault held up', () => changeQueue.flush())
	jobs.every(2 * SECOND, 'raise alerts', () => arrivals.alertFans())

	return {
		watchProfile(connection, playerId) {
			if (!playerId) return watches.stop(connection)
			watches.start(connection, playerId)
			// As an event, so that the socket's next frame does not wait for everyone's changes.
			bus.deliver([watchStarted({ playerId })])
		},
	}
}
