import type { FriendshipState } from '@rhythm/core/contract/friends'
import { MAX_FRIENDS } from '@rhythm/core/rules/presence'
import { and, eq, or, type SQL, sql } from 'drizzle-orm'
import { notify } from '#notifications/notify'
import { only, type Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { friendships } from '#schema/friends'
import { friendshipStarted, friendshipChanged } from './events'

/** The caller and another player. Both are locked, so their counts hold until the commit. */
export interface Pair {
	playerId: string
	otherId: string
}

type Status = typeof friendships.$inferSelect.status

/** The same refusal for every cause on the other player's side, so that it never reveals a block. */
export function notAvailable(): Refusal {
	return new Refusal(404, 'not_available', 'This player cannot be added as a friend.')
}

export function requestGone(): Refusal {
	return new Refusal(404, 'request_gone', 'This friend request is no longer waiting.')
}

export function announcePair(tx: Tx, { playerId, otherId }: Pair, kind = friendshipChanged): void {
	tx.announce(kind({ viewerId: playerId, playerId: otherId }))
	tx.announce(kind({ viewerId: otherId, playerId }))
}

function isRowOf({ playerId, otherId }: Pair): SQL | undefined {
	return and(eq(friendships.playerId, playerId), eq(friendships.otherId, otherId))
}

function isEitherRowOf(pair: Pair): SQL | undefined {
	return or(isRowOf(pair), isRowOf({ playerId: pair.otherId, otherId: pair.playerId }))
}

async function statusOf(tx: Tx, pair: Pair): Promise<Status | undefined> {
	const [row] = await tx.select().from(friendships).where(isRowOf(pair))
	return row?.status
}

async function countFriendships(tx: Tx, playerId: string): Promise<Record<Status, number>> {
	return only(
		await tx.rows<Record<Status, number>>(sql`
			select count(*) filter (where status = 'accepted')::int as accepted,
				count(*) filter (where status = 'incoming')::int as incoming,
				count(*) filter (where status = 'outgoing')::int as outgoing
			from friendships where player_id = ${playerId}`),
	)
}

async function requireRoom(tx: Tx, { playerId, otherId }: Pair, maxPending: number): Promise<void> {
	const mine = await countFriendships(tx, playerId)
	if (mine.accepted >= MAX_FRIENDS) {
		throw new Refusal(409, 'too_many_friends', `You can have ${MAX_FRIENDS} friends at most.`)
	}
	if (mine.outgoing >= maxPending) {
		const message = `You have ${maxPending} requests waiting. Cancel one first.`
		throw new Refusal(409, 'too_many_requests_sent', message)
	}
	const theirs = await countFriendships(tx, otherId)
	if (theirs.accepted >= MAX_FRIENDS || theirs.incoming >= maxPending) throw notAvailable()
}

/** Accepting twice is no error: the first answer may have been lost. */
export async function acceptRequest(tx: Tx, pair: Pair): Promise<void> {
	const status = await statusOf(tx, pair)
	if (status === 'accepted') return
	if (status !== 'incoming') throw requestGone()
	await requireRoom(tx, pair, Infinity)
	await tx.update(friendships).set({ status: 'accepted' }).where(isEitherRowOf(pair))
	announcePair(tx, pair, friendshipStarted)
}

export async function sendRequest(
	tx: Tx,
	pair: Pair,
	{ now, maxPending }: { now: Date; maxPending: number },
): Promise<FriendshipState> {
	const status = await statusOf(tx, pair)
	if (status === 'outgoing') return status
	if (status) {
		await acceptRequest(tx, pair)
		return 'friend'
	}
	await requireRoom(tx, pair, maxPending)
	const { playerId, otherId } = pair
	await tx.insert(friendships).values([
		{ playerId, otherId, status: 'outgoing', createdAt: now },
		{ playerId: otherId, otherId: playerId, status: 'incoming', createdAt: now },
	])
	announcePair(tx, pair)
	await notify(tx, [{ kind: 'request', recipientId: otherId, senderId: playerId }], now)
	return 'outgoing'
}

/** Ends a friendship or a request, whichever there is. */
export async function endFriendship(tx: Tx, pair: Pair): Promise<void> {
	const ended = await tx.delete(friendships).where(isEitherRowOf(pair)).returning()
	if (ended.length > 0) announcePair(tx, pair)
}

/** Declines or cancels a request. One that has been accepted meanwhile stays a friendship. */
export async function endRequest(
	tx: Tx,
	pair: Pair,
	direction: 'incoming' | 'outgoing',
): Promise<FriendshipState> {
	const status = await statusOf(tx, pair)
	if (status !== direction) return status === 'accepted' ? 'friend' : (status ?? 'none')
	await endFriendship(tx, pair)
	return 'none'
}

export async function setFavourite(tx: Tx, pair: Pair, favourite: boolean): Promise<void> {
	const { playerId, otherId } = pair
	const changed = await tx
		.update(friendships)
		.set({ favourite })
		.where(and(isRowOf(pair), eq(friendships.status, 'accepted')))
		.returning()
	if (changed.length === 0) throw notFound('friend')
	tx.announce(friendshipChanged({ viewerId: playerId, playerId: otherId }))
}

/** Rows are locked in key order, since two friends may delete their accounts at once. */
export async function eraseFriendships(tx: Tx, playerId: string): Promise<void> {
	const ended = await tx.rows<{ viewerId: string }>(sql`
		delete from friendships where (player_id, other_id) in (
			select player_id, other_id from friendships
			where player_id = ${playerId} or (other_id = ${playerId} and player_id = any(array(
				select other_id from friendships where player_id = ${playerId})))
			order by player_id, other_id for update)
		returning player_id as "viewerId"`)
	for (const { viewerId } of ended) {
		if (viewerId !== playerId) tx.announce(friendshipChanged({ viewerId, playerId }))
	}
}
