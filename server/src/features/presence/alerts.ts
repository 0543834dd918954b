import type { FriendAlert } from '@rhythm/core/contract/friend-frames'
import { sql } from 'drizzle-orm'
import { before, MINUTE } from '#platform/clock'
import { list } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { maySeeStatus, statusFor } from '#visibility/rules'
import type { Subject } from '#visibility/subject'
import { loadSubjects } from '#visibility/subjects'
import { loadTies, type Sighting, type Tie } from '#visibility/ties'
import { favouriteArrived } from './events'
import type { Round, Subjects } from './tell-friends'

const TIME_BETWEEN_ALERTS = 30 * MINUTE

/** Gathers arrivals for a moment, so that friends who turn up together make one alert. */
export class Arrivals {
	private readonly playerIds = new Set<string>()

	constructor(private readonly platform: Platform) {}

	note(round: Round, subjects: Subjects): void {
		for (const [playerId, subject] of subjects) {
			if (round.get(playerId)?.arrived && maySeeStatus(subject, 'friend'))
				this.playerIds.add(playerId)
		}
	}

	/**
	 * Claims each alert in the database, which holds the 30 minutes across reconnects and processes.
	 * It does so only for viewers connected here, so that an alert nobody got does not use them up.
	 */
	async raise(): Promise<void> {
		if (this.playerIds.size === 0) return
		const { db, bus, clock, sockets } = this.platform
		const now = clock.now()
		const arrived = [...this.playerIds]
		this.playerIds.clear()

		const admirers = await db.rows<Sighting>(sql`
			select theirs.player_id as "viewerId", theirs.other_id as "playerId"
			from friendships theirs join profiles on profiles.player_id = theirs.player_id
			where theirs.other_id = any(${list(arrived)}) and theirs.favourite
				and 'favourites' <> all(muted_alerts)`)
		const connected = admirers.filter(({ viewerId }) => sockets.has(viewerId))
		const due = await describeEach(this.platform, connected, arrivalKind)
		if (due.length === 0) return
		const claimed = await db.rows<Sighting>(sql`
			update friendships set alerted_at = ${now}
			where (player_id, other_id) in (
				select player_id, other_id from friendships
				join unnest(
					${list(due.map(({ viewerId }) => viewerId))}::uuid[],
					${list(due.map(({ alert }) => alert.player.id))}::uuid[]
				) as due (player_id, other_id) using (player_id, other_id)
				where alerted_at is null or alerted_at <= ${before(now, TIME_BETWEEN_ALERTS)}
				for no key update of friendships skip locked)
			returning player_id as "viewerId", other_id as "playerId"`)
		bus.publish(...claimed.map(favouriteArrived))
	}
}

type KindOf = (subject: Subject, tie: Tie) => FriendAlert['kind'] | undefined

export const arrivalKind: KindOf = (subject, { relation, favourite }) => {
	const { online, playing } = statusFor(subject, relation)
	if (!favourite || !online) return undefined
	return playing ? 'playing' : 'online'
}

export const requestKind: KindOf = (_, { status }) =>
	status === 'incoming' ? 'request' : undefined

/** The alerts that still hold, as things stand now. */
async function describeEach(
	{ db, clock }: Platform,
	sightings: Sighting[],
	kindOf: KindOf,
): Promise<{ viewerId: string; alert: FriendAlert }[]> {
	if (sightings.length === 0) return []
	const subjects = await loadSubjects(
		db,
		sightings.map(({ playerId }) => playerId),
		clock.now(),
	)
	return (await loadTies(db, sightings)).flatMap((tie) => {
		const subject = subjects.get(tie.playerId)
		const kind = subject && kindOf(subject, tie)
		return kind ? [{ viewerId: tie.viewerId, alert: { kind, player: subject.player } }] : []
	})
}

/** One frame for each viewer. */
export async function sendAlerts(
	platform: Platform,
	sightings: Sighting[],
	kindOf: KindOf,
): Promise<void> {
	const { sockets } = platform
	const connected = sightings.filter(({ viewerId }) => sockets.has(viewerId))
	const byViewer = new Map<string, FriendAlert[]>()
	for (const { viewerId, alert } of await describeEach(platform, connected, kindOf)) {
		byViewer.set(viewerId, [...(byViewer.get(viewerId) ?? []), alert])
	}
	for (const [viewerId, alerts] of byViewer)
		sockets.send(viewerId, { type: 'friends.alert', alerts })
}
