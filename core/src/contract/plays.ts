import { z } from 'zod'
import { MAX_SECONDS_AGO } from '../rules/late-plays'
import { titledChart } from './chart'
import { flag, grade, id, idParams, instant, pageOf, pageQuery, score } from './fields'
import { listedOrDeletedPlayer } from './player'
import { route } from './route'
import { scopeQuery } from './scope'

const secondsAgo = z
	.number()
	.min(0)
	.max(MAX_SECONDS_AGO, 'A play can be delivered up to 7 days after it ended.')
	.meta({ description: 'For a play that could not be sent at once: how long ago it ended' })

const recordedPlay = z.object({ id, grade })

/** `playedAt` is the start of the play's UTC day: the time would give away who was online. */
const bestScore = z.object({ playId: id, score, grade, playedAt: instant })

const leaderboardRow = bestScore.extend({ rank: z.int(), player: listedOrDeletedPlayer })
export type LeaderboardRow = z.input<typeof leaderboardRow>

export const playerBest = bestScore.extend({ chart: titledChart })
export type PlayerBest = z.input<typeof playerBest>

export const submitPlay = route({
	method: 'POST',
	path: '/plays',
	summary: 'Record a play. The game makes the id; a repeat gets 200 and counts once',
	access: ['play'],
	takesEndedPlayTokens: true,
	body: z.object({ id, chartId: id, score, secondsAgo: secondsAgo.optional() }),
	answers: { 200: recordedPlay, 201: recordedPlay },
})

export const getLeaderboard = route({
	method: 'GET',
	path: '/charts/:id/leaderboard',
	summary: "A chart's top 100, and your own best with its rank. A game may read only `world`",
	access: ['session', 'device', 'play'],
	params: idParams,
	query: scopeQuery.extend({ padOnly: flag.default(false) }),
	answers: {
		200: z.object({
			chart: titledChart,
			total: z.int(),
			rows: z.array(leaderboardRow),
			/** Null when you are not on this board. */
			me: leaderboardRow.nullable(),
			/** When you made that play. Your row, like every row, has only its day. */
			myPlayedAt: instant.nullable(),
			/** True on your own country's or region's board when your private profile keeps you off it. */
			leftOffAsPrivate: z.boolean(),
		}),
	},
})

export const listPlayerBests = route({
	method: 'GET',
	path: '/players/:id/bests',
	summary:
		"A player's best score on each chart, most valuable first. 404 if the profile is hidden",
	access: ['session'],
	params: idParams,
	query: pageQuery,
	answers: { 200: pageOf(playerBest) },
})
