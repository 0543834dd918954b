import { z } from 'zod'
import { AWARD_CODES } from '../rules/awards'
import { titledChart } from './chart'
import { id, idParams, instant, score } from './fields'
import { route } from './route'

/** With the play that earned it. `earnedAt` is its time for its player, and its UTC day for others. */
const award = z.object({
	code: z.enum(AWARD_CODES),
	earnedAt: instant,
	playId: id,
	score,
	chart: titledChart,
})
export type Award = z.input<typeof award>

export const listAwards = route({
	method: 'GET',
	path: '/players/:id/awards',
	summary: "A player's awards, the latest first. 404 if the profile is hidden",
	access: ['session'],
	params: idParams,
	answers: { 200: z.object({ rows: z.array(award) }) },
})
