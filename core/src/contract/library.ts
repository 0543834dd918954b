import { z } from 'zod'
import { chart, titledChart } from './chart'
import { id, pageOf, pageQuery, requiredText, text } from './fields'
import { route } from './route'

export const PACK_STATUSES = ['pending', 'published', 'rejected', 'withdrawn', 'hidden'] as const

const bpm = z.int().min(0).max(1_000_000)

/** `10-20` in a query string. Both ends are inclusive. */
const range = z
	.string()
	.regex(/^\d{1,7}-\d{1,7}$/, 'Expected a range such as 10-20.')
	.transform((typed) => typed.split('-').map(Number) as [min: number, max: number])
	.refine(([min, max]) => min <= max, 'The lower end comes first.')

const songDetails = z.object({
	title: requiredText(200),
	artist: text(200),
	lengthSec: z.int().min(0).max(86_400),
	bpmMin: bpm,
	bpmMax: bpm,
})

const newSong = songDetails
	.extend({
		charts: z
			.array(chart.omit({ id: true }))
			.min(1)
			.max(200),
	})
	.refine((song) => song.bpmMin <= song.bpmMax, {
		path: ['bpmMax'],
		error: 'Must not be below bpmMin.',
	})
export type NewSong = z.output<typeof newSong>

const pack = z.object({
	id,
	title: z.string(),
	description: z.string(),
	status: z.enum(PACK_STATUSES),
	official: z.boolean(),
	songs: z.array(songDetails.extend({ id, charts: z.array(chart) })),
})
export type Pack = z.input<typeof pack>

export const createOfficialPack = route({
	method: 'POST',
	path: '/operator/packs',
	summary: 'Publish an official pack from a catalogue',
	access: ['operator'],
	body: z.object({
		title: requiredText(100),
		description: text(2000).default(''),
		songs: z.array(newSong).min(1).max(2000),
	}),
	answers: { 201: pack },
})

export const listCharts = route({
	method: 'GET',
	path: '/charts',
	summary: 'The published charts, easiest first',
	access: ['session', 'device'],
	query: pageQuery.extend({ difficulty: range.optional() }),
	answers: { 200: pageOf(titledChart) },
})
