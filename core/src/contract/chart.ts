import { z } from 'zod'
import { difficulty, gameType, id } from './fields'

export const chart = z.object({
	id,
	gameType,
	difficulty,
	noteCount: z.int().min(0).max(1_000_000),
})
export type Chart = z.input<typeof chart>

/** A chart with enough of its song to stand alone in a row. */
export const titledChart = chart.extend({
	songId: id,
	packId: id,
	title: z.string(),
	artist: z.string(),
	coverUrl: z.string().nullable(),
})
export type TitledChart = z.input<typeof titledChart>
