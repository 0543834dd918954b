import { z } from 'zod'
import { difficulty, gameType, id } from './fields'

/** Sixteen hex digits, as `simfile/hash.ts` gives them. */
export const chartHash = z
	.string()
	.regex(/^[0-9a-f]{16}$/i, 'Expected a chart hash of 16 hex digits.')
	.toLowerCase()

export const chart = z.object({
	id,
	gameType,
	difficulty,
	noteCount: z.int().min(0).max(1_000_000),
	/** This and the next two are null for a catalogue chart that was given none. */
	hash: z.string().nullable(),
	/** The chart file's steps type, such as `dance-single`. */
	style: z.string().nullable(),
	/** The chart file's difficulty name, such as `Hard`. */
	name: z.string().nullable(),
	/** Set only where another chart of the song has the same style, name and meter, as edits may. */
	variant: z.string().nullable(),
})
export type Chart = z.input<typeof chart>

/** A chart with enough of its song to stand alone in a row. */
export const titledChart = chart.extend({
	songId: id,
	packId: id,
	title: z.string(),
	subtitle: z.string(),
	artist: z.string(),
	coverUrl: z.string().nullable(),
})
export type TitledChart = z.input<typeof titledChart>
