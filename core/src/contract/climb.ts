import { z } from 'zod'
import { titledChart } from './chart'
import { id, instant, score } from './fields'
import { askedRank, listQuery, ownStanding, playerAhead } from './rankings'
import { route } from './route'

const suggestion = z.object({
	chart: titledChart,
	score,
	/** Your best on this board; null for a chart that is new to it. */
	currentScore: score.nullable(),
})
export type Suggestion = z.input<typeof suggestion>

const climb = z.object({
	total: z.int(),
	me: ownStanding,
	/** The player one place above you, whatever the target. */
	ahead: playerAhead.nullable(),
	/**
	 * The player to pass, as the list shows them. Null if they are not on it, if the rank is past
	 * its end, or if you named no target and nobody is ahead of you.
	 */
	target: playerAhead.extend({ rank: z.int() }).nullable(),
	/** Whether you are ahead of the player, or hold the rank or a better one. */
	reached: z.boolean(),
	/** Plays that together pass the target: the last one does, and none before it. */
	plan: z.array(suggestion),
	/** The counted bests that you have made since `since`, oldest first. */
	done: z.array(z.object({ chart: titledChart, score })),
	/** Single plays that would each pass the target, the smallest improvement first. */
	rows: z.array(suggestion),
})
export type Climb = z.input<typeof climb>

const climbQuery = listQuery
	.extend({
		playerId: id.optional(),
		rank: askedRank.optional(),
		since: instant.optional().meta({
			description:
				'When you took up this target. The plan goes on without the charts that you have ' +
				'raised since then, looking back 12 hours at most, so it shortens as you play it',
		}),
	})
	.refine(({ playerId, rank }) => playerId === undefined || rank === undefined, {
		path: ['rank'],
		error: 'Send only one of playerId and rank.',
	})
export type ClimbQuery = z.output<typeof climbQuery>

export const getClimb = route({
	method: 'GET',
	path: '/rankings/climb',
	summary:
		'A plan of up to 10 plays that together pass a player, or take a rank; by default, pass ' +
		'the next player. It is empty unless you are on the list, behind, and within reach',
	access: ['session'],
	query: climbQuery,
	answers: { 200: climb },
})
