import { z } from 'zod'
import { alertFramesToApp } from './alerts'
import { chatFramesToApp, chatFramesToServer } from './chat-frames'
import { feedFramesToApp, feedFramesToServer } from './feed-frames'
import { friendFramesToApp, friendFramesToServer } from './friend-frames'
import { rankingFramesToApp } from './ranking-frames'

export const SOCKET_PATH = '/ws'
/** The close code for a session that has ended. The app must not reconnect with that token. */
export const SESSION_ENDED = 4401

export const frameToServer = z.discriminatedUnion('type', [
	/** With `echo` the server answers `presence.pong`, so that the app can tell a dead link. */
	z.object({ type: z.literal('presence.ping'), echo: z.boolean().optional() }),
	...friendFramesToServer,
	...feedFramesToServer,
	...chatFramesToServer,
])

export const frameToApp = z.discriminatedUnion('type', [
	/** Frames may have been missed: fetch again whatever is on screen. */
	z.object({ type: z.literal('resync') }),
	/** `GET /me` would now answer differently. */
	z.object({ type: z.literal('me.changed') }),
	/** `GET /me/games` would now answer differently. */
	z.object({ type: z.literal('games.changed') }),
	/** A song began or ended in one of your games: `GET /me/now-playing` would now answer differently. */
	z.object({ type: z.literal('game.song') }),
	/** One of your own plays was recorded. */
	z.object({ type: z.literal('play.recorded'), chartId: z.string() }),
	z.object({
		type: z.literal('error'),
		code: z.string(),
		message: z.string(),
		clientId: z.string().optional(),
	}),
	...alertFramesToApp,
	...friendFramesToApp,
	...rankingFramesToApp,
	...feedFramesToApp,
	...chatFramesToApp,
])

export type FrameToServer = z.input<typeof frameToServer>
export type FrameToApp = z.input<typeof frameToApp>
/** The server's view of the same frames: times are Dates. */
export type ParsedFrame = z.output<typeof frameToServer>
export type ServedFrame = z.output<typeof frameToApp>
