import { accountChanged } from '#features/accounts/events'
import {
	blockChanged,
	friendshipStarted,
	requestReceived,
	tieChanged,
} from '#features/friends/events'
import { playingChanged } from '#features/game-sign-in/events'
import { arrivalKind, Arrivals, requestKind, sendAlerts } from '#features/presence/alerts'
import {
	cardChanged,
	favouriteArrived,
	presenceChanged,
	privacyChanged,
	watchStarted,
} from '#features/presence/events'
import type { News } from '#features/presence/news'
import { Newsroom } from '#features/presence/newsroom'
import { tellRows, tellStatuses } from '#features/presence/tell-friends'
import { Watches } from '#features/presence/watches'
import { SECOND } from '#platform/clock'
import { type EventKind, eventsMissed } from '#platform/event-bus'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import { loadSubjects } from '#visibility/subjects'

export interface LivePresence {
	/** Sends this socket the status of one player from now on, or of none. */
	watchProfile(connection: Connection, playerId: string | null): void
}

export function startLivePresence(platform: Platform): LivePresence {
	const { db, clock, bus, jobs } = platform

	const watches = new Watches(platform)
	const arrivals = new Arrivals(platform)
	const newsroom = new Newsroom(async (round) => {
		const subjects = await loadSubjects(db, [...round.keys()], clock.now(), {
			withFriends: true,
		})
		await tellRows(platform, round, subjects)
		await tellStatuses(platform, round, subjects)
		await watches.tell(round, subjects)
		arrivals.note(round, subjects)
	})

	/** Watchers are compared with what they were last told, so they need no word of what changed. */
	function recheckWatchers(playerIds: string[]): Promise<void> {
		for (const playerId of playerIds) if (watches.has(playerId)) newsroom.about(playerId)
		return newsroom.flush()
	}
	for (const kind of [watchStarted, accountChanged, blockChanged] as EventKind<{
		playerId: string
	}>[]) {
		bus.on(kind, (changes) => recheckWatchers(changes.map(({ playerId }) => playerId)))
	}
	bus.on(eventsMissed, () => recheckWatchers(watches.watched()))

	function report<Event extends { playerId: string }>(
		kind: EventKind<Event>,
		note: (news: News, event: Event) => unknown,
	): void {
		bus.on(kind, (events) => {
			for (const event of events) note(newsroom.about(event.playerId), event)
			return newsroom.flush()
		})
	}
	report(presenceChanged, (news, { arrived }) => news.noteStatus(arrived))
	report(playingChanged, (news, { started }) => news.noteStatus(started))
	report(privacyChanged, (news) => (news.privacy = true))
	report(cardChanged, (news) => (news.card = true))
	report(tieChanged, (news, { viewerId }) => news.tiedViewers.add(viewerId))
	report(friendshipStarted, (news, { viewerId }) => {
		news.tiedViewers.add(viewerId)
		news.newFriends.add(viewerId)
	})

	bus.on(favouriteArrived, (sightings) => sendAlerts(platform, sightings, arrivalKind))
	bus.on(requestReceived, (sightings) => sendAlerts(platform, sightings, requestKind))

	jobs.every(SECOND, 'tell news that a database fault held up', () => newsroom.flush())
	jobs.every(2 * SECOND, 'raise alerts', () => arrivals.raise())

	return {
		watchProfile(connection, playerId) {
			if (!playerId) return watches.stop(connection)
			watches.start(connection, playerId)
			// As an event, so that the socket's next frame does not wait for everyone's news.
			bus.deliver([watchStarted({ playerId })])
		},
	}
}
