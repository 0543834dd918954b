import { z } from 'zod'
import { titledChart } from './chart'
import { grade, id, idParams, instant, pageOf, pageQuery, score } from './fields'
import { gameSession } from './game-sign-in'
import { route } from './route'

/** Either end is null where the player was unranked. */
const change = z.object({ before: z.number().nullable(), after: z.number().nullable() })
export type Change = z.input<typeof change>

/** Country and region are null for a player who is not on those lists. */
const rankChanges = z.object({
	world: change,
	country: change.nullable(),
	region: change.nullable(),
})
export type RankChanges = z.input<typeof rankChanges>

export const ownPlay = z.object({
	id,
	chart: titledChart,
	score,
	grade,
	playedAt: instant,
	/** Your best on the chart when this play arrived; null for a first play. */
	previousBest: score.nullable(),
})
export type OwnPlay = z.input<typeof ownPlay>

export const ratedPlay = ownPlay.extend({
	/** On the board for all game types. */
	rating: change,
	/** The charts that you had a score on, with this play. */
	bestCount: z.int(),
})
export type RatedPlay = z.input<typeof ratedPlay>

export const playResult = ratedPlay.extend({
	/** The place that your best now holds on the chart's world leaderboard, of `chartTotal`. */
	chartRank: z.int().nullable(),
	chartTotal: z.int(),
	/** The places that the two ratings take on the world list as it now stands. */
	worldRank: change,
})
export type PlayResult = z.input<typeof playResult>

export const sessionSummary = z.object({
	/** Of the session's first play. */
	id,
	startedAt: instant,
	endedAt: instant,
	playCount: z.int(),
	newBestCount: z.int(),
	rating: change,
	/** The chart of the most valuable play, for a picture. */
	chart: titledChart,
})
export type SessionSummary = z.input<typeof sessionSummary>

const playSession = sessionSummary.extend({
	/** On the lists as they stood when the session closed. Null where the server did not note them. */
	ranks: rankChanges.nullable(),
	/** Newest first. */
	plays: z.array(ratedPlay),
})
export type PlaySession = z.input<typeof playSession>

const nowPlaying = z.object({
	game: gameSession,
	/** The song in progress. */
	chart: titledChart.nullable(),
	/** Of the latest play since this sign-in, while its session is open. */
	result: playResult.nullable(),
	/** The open session, which may have begun before this sign-in. */
	sessionId: id.nullable(),
})
export type NowPlaying = z.input<typeof nowPlaying>

export const getPlay = route({
	method: 'GET',
	path: '/plays/:id',
	summary: "One of your own plays, and what it changed. Anyone else's is 404",
	access: ['session', 'play'],
	params: idParams,
	answers: { 200: playResult },
})

export const listOwnPlays = route({
	method: 'GET',
	path: '/me/plays',
	summary: 'Your plays, or those on one chart, newest first',
	access: ['session'],
	query: pageQuery.extend({ chartId: id.optional() }),
	answers: { 200: pageOf(ownPlay) },
})

export const listPlaySessions = route({
	method: 'GET',
	path: '/me/play-sessions',
	summary: 'Your sessions, newest first. A break of two hours between plays ends one',
	access: ['session'],
	query: pageQuery,
	answers: { 200: pageOf(sessionSummary) },
})

export const getPlaySession = route({
	method: 'GET',
	path: '/me/play-sessions/:id',
	summary: 'The session that holds this play of yours, and what it changed',
	access: ['session'],
	params: idParams,
	answers: { 200: playSession },
})

export const getNowPlaying = route({
	method: 'GET',
	path: '/me/now-playing',
	summary:
		'The game that you are in, with its song and last result. Null if you are in none, or it ' +
		'has been silent for two hours',
	access: ['session'],
	answers: { 200: z.object({ playing: nowPlaying.nullable() }) },
})
