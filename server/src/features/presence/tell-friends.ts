import type { FriendshipChange } from '@rhythm/core/contract/friend-frames'
import type { FrameToApp } from '@rhythm/core/contract/frames'
import { sql } from 'drizzle-orm'
import { list } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { toFriend, type PlayerPresence } from '#queries/presence'
import { loadRelationships, type ViewerAndPlayer, type Relationship } from '#visibility/relations'
import { maySeeStatus, type Relation, statusFor } from '#visibility/rules'
import type { PlayerChanges } from './player-changes'

export type ChangeBatch = ReadonlyMap<string, PlayerChanges>
export type Presences = ReadonlyMap<string, PlayerPresence & { friendIds: string[] }>

export function statusFrame(presence: PlayerPresence, relation: Relation): FrameToApp {
	return {
		type: 'presence.update',
		playerId: presence.player.id,
		...statusFor(presence, relation),
	}
}

export async function tellStatuses(
	{ sockets }: Platform,
	batch: ChangeBatch,
	presences: Presences,
): Promise<void> {
	for (const [playerId, changes] of batch) {
		const presence = presences.get(playerId)
		if (!presence) continue
		// Even a frame that says nothing new would give away what a hidden player does.
		if (changes.privacy || (changes.status && maySeeStatus(presence, 'friend'))) {
			await sockets.broadcast(presence.friendIds, statusFrame(presence, 'friend'))
		}
	}
}

function changeOf(
	presence: PlayerPresence | undefined,
	{ status, favourite }: Relationship,
): FriendshipChange {
	if (!presence || !status) return { state: 'none' }
	if (status === 'accepted') return { state: 'friend', friend: toFriend(presence, favourite) }
	return { state: status, player: presence.player }
}

async function staleRows({ db }: Platform, batch: ChangeBatch): Promise<ViewerAndPlayer[]> {
	const named = [...batch].flatMap(([playerId, { staleViewers }]) =>
		[...staleViewers].map((viewerId) => ({ viewerId, playerId })),
	)
	const renamed = [...batch].filter(([, { card }]) => card).map(([playerId]) => playerId)
	if (renamed.length === 0) return named
	const listing = await db.rows<ViewerAndPlayer>(sql`
		select other_id as "viewerId", player_id as "playerId" from friendships
		where player_id = any(${list(renamed)})`)
	return [...named, ...listing]
}

/** Sends whole rows to the viewers whose relationship to a player changed. */
export async function tellRows(
	platform: Platform,
	batch: ChangeBatch,
	presences: Presences,
): Promise<void> {
	const { db, sockets } = platform
	const stale = (await staleRows(platform, batch)).filter(({ viewerId }) => sockets.has(viewerId))
	for (const relationship of await loadRelationships(db, stale)) {
		const { viewerId, playerId } = relationship
		const presence = presences.get(playerId)
		sockets.send(viewerId, {
			type: 'friendship.update',
			playerId,
			change: changeOf(presence, relationship),
		})
		if (
			presence &&
			relationship.relation === 'friend' &&
			batch.get(playerId)?.newFriends.has(viewerId)
		) {
			sockets.send(viewerId, statusFrame(presence, 'friend'))
		}
	}
}
