import { z } from 'zod'
import { flag, idParams } from './fields'
import { route } from './route'

export const HISTORY_DAYS = 90

/** A world rank and rating on one day, in UTC. */
const rankOnDay = z.object({ day: z.iso.date(), rank: z.int(), rating: z.number() })
export type RankOnDay = z.input<typeof rankOnDay>

export const getRankHistory = route({
	method: 'GET',
	path: '/players/:id/rank-history',
	summary: "A player's world rank and rating across all game types, day by day",
	access: ['session'],
	params: idParams,
	query: z.object({ padOnly: flag.default(false) }),
	answers: {
		200: z.object({
			/** The last 90 days, oldest first, without the days spent unranked. Today is live. */
			days: z.array(rankOnDay),
			/** The best rank of any day, however long ago, on the day it was first reached. */
			peak: rankOnDay.nullable(),
		}),
	},
})
