import type { FriendAlert } from '@rhythm/core/contract/friend-frames'
import { sql } from 'drizzle-orm'
import { before, MINUTE } from '#platform/clock'
import { list } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { type PlayerPresence, loadPresences } from '#queries/presence'
import { loadRelationships, type ViewerAndPlayer, type Relationship } from '#visibility/relations'
import { maySeeStatus, statusFor } from '#visibility/rules'
import { favouriteArrived } from './events'
import type { ChangeBatch, Presences } from './tell-friends'

const TIME_BETWEEN_ALERTS = 30 * MINUTE

/** Gathers arrivals for a moment, so that friends who turn up together make one alert. */
export class Arrivals {
	private readonly playerIds = new Set<string>()

	constructor(private readonly platform: Platform) {}

	note(batch: ChangeBatch, presences: Presences): void {
		for (const [playerId, presence] of presences) {
			if (batch.get(playerId)?.arrived && maySeeStatus(presence, 'friend'))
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

		const admirers = await db.rows<ViewerAndPlayer>(sql`
			select theirs.player_id as "viewerId", theirs.other_id as "playerId"
			from friendships theirs join profiles on profiles.player_id = theirs.player_id
			where theirs.other_id = any(${list(arrived)}) and theirs.favourite
				and 'favourites' <> all(muted_alerts)`)
		const connected = admirers.filter(({ viewerId }) => sockets.has(viewerId))
		const due = await describeEach(this.platform, connected, arrivalKind)
		if (due.length === 0) return
		const claimed = await db.rows<ViewerAndPlayer>(sql`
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

type KindOf = (
	presence: PlayerPresence,
	relationship: Relationship,
) => FriendAlert['kind'] | undefined

export const arrivalKind: KindOf = (presence, { relation, favourite }) => {
	const { online, playing } = statusFor(presence, relation)
	if (!favourite || !online) return undefined
	return playing ? 'playing' : 'online'
}

export const requestKind: KindOf = (_, { status }) =>
	status === 'incoming' ? 'request' : undefined

/** The alerts that still hold, as things stand now. */
async function describeEach(
	{ db, clock }: Platform,
	pairs: ViewerAndPlayer[],
	kindOf: KindOf,
): Promise<{ viewerId: string; alert: FriendAlert }[]> {
	if (pairs.length === 0) return []
	const presences = await loadPresences(
		db,
		pairs.map(({ playerId }) => playerId),
		clock.now(),
	)
	return (await loadRelationships(db, pairs)).flatMap((relationship) => {
		const presence = presences.get(relationship.playerId)
		const kind = presence && kindOf(presence, relationship)
		return kind
			? [{ viewerId: relationship.viewerId, alert: { kind, player: presence.player } }]
			: []
	})
}

/** One frame for each viewer. */
export async function sendAlerts(
	platform: Platform,
	pairs: ViewerAndPlayer[],
	kindOf: KindOf,
): Promise<void> {
	const { sockets } = platform
	const connected = pairs.filter(({ viewerId }) => sockets.has(viewerId))
	const byViewer = new Map<string, FriendAlert[]>()
	for (const { viewerId, alert } of await describeEach(platform, connected, kindOf)) {
		byViewer.set(viewerId, [...(byViewer.get(viewerId) ?? []), alert])
	}
	for (const [viewerId, alerts] of byViewer)
		sockets.send(viewerId, { type: 'friends.alert', alerts })
}
