import { z } from 'zod'
import { id } from './fields'
import { friend } from './friends'
import { playerCard } from './player'
import { playerStatus } from './status'

/*
 * Catching up without a gap: once the socket is open, and again on `resync`, fetch `GET /friends`.
 * Keep the frames that arrive during any such fetch, and apply them in order on top of its answer.
 * Each frame holds the whole of what it describes and each later change sends another, so a frame
 * that is older than the answer is always followed by one that is not.
 */

const friendshipChange = z.discriminatedUnion('state', [
	z.object({ state: z.literal('friend'), friend }),
	z.object({ state: z.enum(['incoming', 'outgoing']), player: playerCard }),
	z.object({ state: z.literal('none') }),
])
export type FriendshipChange = z.input<typeof friendshipChange>
export type ServedFriendshipChange = z.output<typeof friendshipChange>

const friendAlert = z.object({
	kind: z.enum(['online', 'playing', 'request']),
	player: playerCard,
})

export const friendFramesToServer = [
	/** The app has left the foreground. It ends `inApp` until the next ping, and changes nothing else. */
	z.object({ type: z.literal('presence.away') }),
	/**
	 * Names the one profile that this socket has open, or none. Send it again after reconnecting.
	 * The server answers with a `presence.update`.
	 */
	z.object({ type: z.literal('profile.watch'), playerId: id.nullable() }),
] as const

export const friendFramesToApp = [
	z.object({ type: z.literal('presence.pong') }),
	/** Replaces the status of a friend or of the watched player: an absent field is gone. */
	playerStatus.extend({ type: z.literal('presence.update'), playerId: id }),
	/** Replaces what `GET /friends` holds about this player, in all three of its lists. */
	z.object({ type: z.literal('friendship.update'), playerId: id, change: friendshipChange }),
	/** `GET /blocks` would now answer differently. */
	z.object({ type: z.literal('blocks.changed') }),
	/** The watched player's name, picture, place or visibility changed: fetch the profile again. */
	z.object({ type: z.literal('profile.changed'), playerId: id }),
	/** The part of an `alerts` frame that is about arrivals and requests. */
	z.object({ type: z.literal('friends.alert'), alerts: z.array(friendAlert) }),
] as const
