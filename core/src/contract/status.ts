import { z } from 'zod'
import { titledChart } from './chart'
import { gameType, grade, id, instant, score } from './fields'

/**
 * What a viewer sees of a player's presence. A hidden player is `{online: false}` and no more, and
 * only friends get the optional fields.
 */
export const playerStatus = z.object({
	online: z.boolean(),
	/** Set while the player has the app in front of them. */
	inApp: z.literal(true).optional(),
	/** While the player is online this moves without a frame. */
	lastSeenAt: instant.optional(),
	playing: z
		.object({
			/** The device's type. */
			gameType,
			/** The song in progress. */
			chart: titledChart.optional(),
			/** The last song finished since signing in to this game. */
			lastPlay: z.object({ chart: titledChart, score, grade }).optional(),
		})
		.optional(),
	/** For an hour after an arcade play, online or not, if the player shares it. */
	arcade: z.object({ id, name: z.string(), playedAt: instant }).optional(),
})
export type PlayerStatus = z.input<typeof playerStatus>
export type ServedStatus = z.output<typeof playerStatus>
