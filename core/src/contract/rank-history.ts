import { z } from 'zod'
import { idParams } from './fields'
import { boardQuery } from './rankings'
import { route } from './route'

export const HISTORY_DAYS = 90

/** A world rank and rating on one day, in the zone of `utcOffset`. */
const rankOnDay = z.object({ day: z.iso.date(), rank: z.int(), rating: z.number() })
export type RankOnDay = z.input<typeof rankOnDay>

export const getRankHistory = route({
	method: 'GET',
	path: '/players/:id/rank-history',
	summary: "A player's world rank and rating on one board, day by day",
	access: ['session'],
	params: idParams,
	query: boardQuery.extend({
		/** The reader's zone, in minutes east of UTC: -480 for California in winter. */
		utcOffset: z.coerce.number<number>().int().min(-720).max(840).default(0),
	}),
	answers: {
		200: z.object({
			/** The last 90 days, oldest first, without the days spent unranked. Today is live. */
			days: z.array(rankOnDay),
			/** The best rank of any day, however long ago, on the day it was first reached. */
			peak: rankOnDay.nullable(),
		}),
	},
})
