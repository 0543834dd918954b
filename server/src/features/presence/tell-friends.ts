import type { ServedFrame } from '@rhythm/core/contract/frames'
import type { ServedFriendshipChange } from '@rhythm/core/contract/friend-frames'
import { inArray } from 'drizzle-orm'
import type { Platform } from '#platform/platform'
import { type PlayerPresence, type PresenceWithFriends, toFriend } from '#queries/presence'
import { friendships } from '#schema/friends'
import { loadRelationships, type Relationship, type ViewerAndPlayer } from '#visibility/relations'
import { maySeeStatus, type Relation, statusFor } from '#visibility/rules'
import type { ChangeBatch } from './change-queue'

/** By player id. A suspended or deleted player is absent. */
export type Presences = ReadonlyMap<string, PresenceWithFriends>

export function statusFrame(presence: PlayerPresence, relation: Relation): ServedFrame {
	const playerId = presence.player.id
	return { type: 'presence.update', playerId, ...statusFor(presence, relation) }
}

/** Sends each changed status to all of that player's friends. */
export async function sendStatuses(
	{ sockets }: Platform,
	batch: ChangeBatch,
	presences: Presences,
): Promise<void> {
	for (const [playerId, changes] of batch) {
		const presence = presences.get(playerId)
		if (!presence) continue
		// A hidden player's activity sends nothing: even a frame that says "offline" would reveal it.
		if (changes.privacy || (changes.status && maySeeStatus(presence, 'friend')))
			await sockets.broadcast(presence.friendIds, statusFrame(presence, 'friend'))
	}
}

function toRow(
	presence: PlayerPresence | undefined,
	{ status, favourite }: Relationship,
): ServedFriendshipChange {
	if (!presence || !status) return { state: 'none' }
	if (status === 'accepted') return { state: 'friend', friend: toFriend(presence, favourite) }
	return { state: status, player: presence.player }
}

async function findStaleRows({ db }: Platform, batch: ChangeBatch): Promise<ViewerAndPlayer[]> {
	const named = [...batch].flatMap(([playerId, { staleViewers }]) =>
		[...staleViewers].map((viewerId) => ({ viewerId, playerId })),
	)
	const withNewCard = [...batch].filter(([, { card }]) => card).map(([playerId]) => playerId)
	if (withNewCard.length === 0) return named
	const listing = await db
		.select({ viewerId: friendships.otherId, playerId: friendships.playerId })
		.from(friendships)
		.where(inArray(friendships.playerId, withNewCard))
	return [...named, ...listing]
}

/** Sends a player's whole row to each viewer whose list holds an outdated one. */
export async function sendRows(
	platform: Platform,
	batch: ChangeBatch,
	presences: Presences,
): Promise<void> {
	const { db, sockets } = platform
	const stale = await findStaleRows(platform, batch)
	const connected = stale.filter(({ viewerId }) => sockets.has(viewerId))
	for (const relationship of await loadRelationships(db, connected)) {
		const { viewerId, playerId, relation } = relationship
		const presence = presences.get(playerId)
		const change = toRow(presence, relationship)
		sockets.send(viewerId, { type: 'friendship.update', playerId, change })
		if (presence && relation === 'friend' && batch.get(playerId)?.newFriends.has(viewerId))
			sockets.send(viewerId, statusFrame(presence, 'friend'))
	}
}
