import { z } from 'zod'
import { chart } from './chart'
import { gameType, grade, id, instant, score } from './fields'

const namedChart = chart.pick({ id: true, difficulty: true }).extend({ title: z.string() })

/**
 * What a viewer sees of a player's presence. A hidden player is `{online: false}` and no more, and
 * only friends get the optional fields. Online without `playing` means on the phone.
 */
export const playerStatus = z.object({
	online: z.boolean(),
	/** While the player is online this moves without a frame. */
	lastSeenAt: instant.optional(),
	playing: z
		.object({
			/** The device's type. */
			gameType,
			/** The song in progress. */
			chart: namedChart.optional(),
			/** The last song finished since signing in to this game. */
			lastPlay: z.object({ chart: namedChart, score, grade }).optional(),
		})
		.optional(),
	/** For an hour after an arcade play, online or not, if the player shares it. */
	arcade: z.object({ id, name: z.string(), playedAt: instant }).optional(),
})
export type PlayerStatus = z.input<typeof playerStatus>
