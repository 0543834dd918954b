import { z } from 'zod'
import { feedPlay, feedScope } from './activity'
import { id } from './fields'

export const PLAYS_PER_FRAME = 10

export const feedFramesToServer = [
	/** Says which feed is on screen, or with null that none is. */
	z.object({ type: z.literal('feed.watch'), scope: feedScope.nullable() }),
] as const

export const feedFramesToApp = [
	/** Plays follow from now on, so `GET /activity` fetched after this leaves no gap. */
	z.object({ type: z.literal('feed.watching'), scope: feedScope }),
	/**
	 * The plays of the last half second, newest first. Of more than `PLAYS_PER_FRAME`, your own and
	 * your friends' are sent before the rest; `GET /activity` has them all.
	 */
	z.object({ type: z.literal('feed.plays'), scope: feedScope, rows: z.array(feedPlay) }),
	/** You may no longer see this player's plays: take them off the screen. */
	z.object({ type: z.literal('feed.withdrawn'), playerId: id }),
] as const
