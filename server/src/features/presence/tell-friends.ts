import type { FriendshipChange } from '@rhythm/core/contract/friend-frames'
import type { FrameToApp } from '@rhythm/core/contract/frames'
import { sql } from 'drizzle-orm'
import { list } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { toFriend } from '#visibility/friend-row'
import { maySeeStatus, type Relation, statusFor } from '#visibility/rules'
import type { Subject } from '#visibility/subject'
import { loadTies, type Sighting, type Tie } from '#visibility/ties'
import type { News } from './news'

export type Round = ReadonlyMap<string, News>
export type Subjects = ReadonlyMap<string, Subject & { friendIds: string[] }>

export function statusFrame(subject: Subject, relation: Relation): FrameToApp {
	return { type: 'presence.update', playerId: subject.player.id, ...statusFor(subject, relation) }
}

export async function tellStatuses(
	{ sockets }: Platform,
	round: Round,
	subjects: Subjects,
): Promise<void> {
	for (const [playerId, news] of round) {
		const subject = subjects.get(playerId)
		if (!subject) continue
		// Even a frame that says nothing new would give away what a hidden player does.
		if (news.privacy || (news.status && maySeeStatus(subject, 'friend'))) {
			await sockets.broadcast(subject.friendIds, statusFrame(subject, 'friend'))
		}
	}
}

function changeOf(subject: Subject | undefined, { status, favourite }: Tie): FriendshipChange {
	if (!subject || !status) return { state: 'none' }
	if (status === 'accepted') return { state: 'friend', friend: toFriend(subject, favourite) }
	return { state: status, player: subject.player }
}

async function staleRows({ db }: Platform, round: Round): Promise<Sighting[]> {
	const named = [...round].flatMap(([playerId, { tiedViewers }]) =>
		[...tiedViewers].map((viewerId) => ({ viewerId, playerId })),
	)
	const renamed = [...round].filter(([, { card }]) => card).map(([playerId]) => playerId)
	if (renamed.length === 0) return named
	const listing = await db.rows<Sighting>(sql`
		select other_id as "viewerId", player_id as "playerId" from friendships
		where player_id = any(${list(renamed)})`)
	return [...named, ...listing]
}

/** Sends whole rows to the viewers whose tie to a player changed. */
export async function tellRows(
	platform: Platform,
	round: Round,
	subjects: Subjects,
): Promise<void> {
	const { db, sockets } = platform
	const stale = (await staleRows(platform, round)).filter(({ viewerId }) => sockets.has(viewerId))
	for (const tie of await loadTies(db, stale)) {
		const { viewerId, playerId } = tie
		const subject = subjects.get(playerId)
		sockets.send(viewerId, {
			type: 'friendship.update',
			playerId,
			change: changeOf(subject, tie),
		})
		if (subject && tie.relation === 'friend' && round.get(playerId)?.newFriends.has(viewerId)) {
			sockets.send(viewerId, statusFrame(subject, 'friend'))
		}
	}
}
