import { z } from 'zod'
import { id } from './fields'
import { BOARD_TYPES } from './rankings'
import { route } from './route'

/** The players come first, a hundred at a time, then each board's counters band by band, then the charts'. */
const step = z.union([
	z.object({ afterPlayer: id }),
	z.object({
		board: z
			.int()
			.min(0)
			.lt(BOARD_TYPES.length * 2),
		/** A range of ratings, counted from the highest. */
		band: z.int().min(0).max(100).optional(),
	}),
	z.object({ afterChart: id }),
])
export type RebuildStep = z.input<typeof step>

/** Rows that were wrong, missing or surplus. */
const faults = z.object({
	bests: z.int(),
	xp: z.int(),
	awards: z.int(),
	ratings: z.int(),
	counters: z.int(),
})
export type Faults = z.input<typeof faults>

const outcome = z.object({ faults, next: step.nullable() })
export type StepOutcome = z.input<typeof outcome>

const stepwise = {
	method: 'POST',
	access: ['operator'],
	body: z.object({ step: step.optional() }).default({}),
	answers: { 200: outcome },
} as const

export const checkRankings = route({
	...stepwise,
	path: '/operator/rankings/check',
	summary:
		'Check a part of the bests, XP, awards, ratings and counters against the plays. Send `next` as ' +
		'`step` until it is null',
})

export const rebuildRankings = route({
	...stepwise,
	path: '/operator/rankings/rebuild',
	summary: 'Like the check, and mend what it finds. Plays are still accepted',
})
