import { z } from 'zod'
import { titledChart } from './chart'
import { flag, grade, idParams, pageOf, pageQuery, score, text } from './fields'
import { listedPlayer, playerCard } from './player'
import { boardQuery } from './rankings'
import { route } from './route'
import { playerStatus } from './status'

/**
 * A hidden profile is the bare card, so `level === undefined` tells the two apart. How the viewer
 * stands to the player is in their own `GET /friends` and `GET /blocks`.
 */
const profile = listedPlayer.extend(playerStatus.partial().shape)
export type Profile = z.input<typeof profile>

const result = z.object({ score, grade })
const comparedChart = z.object({ chart: titledChart, mine: result, theirs: result })
export type ComparedChart = z.input<typeof comparedChart>

const comparedPlayer = z.object({
	player: playerCard,
	/** On the board that was asked for; null while unranked. */
	rating: z.number().nullable(),
	/** On how many of the shared charts this player has the higher score. */
	leads: z.int(),
})

export const searchPlayers = route({
	method: 'GET',
	path: '/players',
	summary:
		'Find up to 30 other players by name, in any case and without accents or separators. Names that start ' +
		'with the text come first; from three characters on, names that hold it follow',
	access: ['session'],
	query: z.object({ search: text(40) }),
	answers: { 200: z.object({ rows: z.array(listedPlayer) }) },
})

export const getPlayer = route({
	method: 'GET',
	path: '/players/:id',
	summary: 'As much of a profile as you may see',
	access: ['session'],
	params: idParams,
	answers: { 200: profile },
})

export const comparePlayer = route({
	method: 'GET',
	path: '/players/:id/compare',
	summary:
		'Both ratings on a board, and its charts that you have both played, hardest first. 404 if the profile is hidden',
	access: ['session'],
	params: idParams,
	query: boardQuery.extend({
		...pageQuery.shape,
		/** Lists only the charts on which the other player is ahead. The counts stay the board's. */
		theyLead: flag.default(false),
	}),
	answers: {
		200: pageOf(comparedChart).extend({
			/** With the number of your bests on the board, which says whether the rating is provisional. */
			me: comparedPlayer.extend({ bestCount: z.int() }),
			them: comparedPlayer,
			sharedCharts: z.int(),
		}),
	},
})
