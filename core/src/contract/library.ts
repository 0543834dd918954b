import { z } from 'zod'
import { chart, chartHash, titledChart } from './chart'
import {
	difficulty,
	gameType,
	grade,
	id,
	idParams,
	pageOf,
	pageQuery,
	requiredText,
	score,
	text,
} from './fields'
import { playerCard } from './player'
import { route } from './route'

export const PACK_STATUSES = ['pending', 'published', 'rejected', 'withdrawn', 'hidden'] as const
export type PackStatus = (typeof PACK_STATUSES)[number]
export const SOURCES = ['official', 'player'] as const
export type Source = (typeof SOURCES)[number]
export const MAX_LENGTH_SEC = 86_400
export const MAX_BPM = 1_000_000
export const MAX_SEARCH_LENGTH = 200

const bpm = z.int().min(0).max(MAX_BPM)

/** `10-20` in a query string. Both ends are inclusive. */
const range = z
	.string()
	.regex(/^\d{1,7}-\d{1,7}$/, 'Expected a range such as 10-20.')
	.transform((typed) => typed.split('-').map(Number) as [min: number, max: number])
	.refine(([min, max]) => min <= max, 'The lower end comes first.')

const songDetails = z.object({
	title: requiredText(200),
	artist: text(200),
	lengthSec: z.int().min(0).max(MAX_LENGTH_SEC),
	bpmMin: bpm,
	bpmMax: bpm,
})

const newChart = chart.omit({ id: true, variant: true }).extend({
	hash: chartHash.nullish(),
	style: requiredText(200).toLowerCase().nullish(),
	name: requiredText(200).nullish(),
})

const newSong = songDetails
	.extend({
		subtitle: text(200).optional(),
		charts: z.array(newChart).min(1).max(200),
	})
	.refine(({ bpmMin, bpmMax }) => bpmMin <= bpmMax, {
		path: ['bpmMax'],
		error: 'Must not be below bpmMin.',
	})
export type NewSong = z.output<typeof newSong>

export const song = songDetails.extend({ id, subtitle: z.string(), charts: z.array(chart) })
export type Song = z.input<typeof song>

const pack = z.object({
	id,
	title: z.string(),
	description: z.string(),
	status: z.enum(PACK_STATUSES),
	official: z.boolean(),
	songs: z.array(song),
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

/** `author` is null for an official pack, and once its author's account is deleted. */
const packCredits = { coverUrl: z.string().nullable(), author: playerCard.nullable() }

const listedPack = pack.omit({ songs: true, description: true }).extend({
	...packCredits,
	songCount: z.int(),
	/** The first song that the search matched. */
	foundSong: z
		.object({ id, title: z.string(), subtitle: z.string(), artist: z.string() })
		.nullable(),
})
export type ListedPack = z.input<typeof listedPack>

const packDetail = pack.extend({
	...packCredits,
	/** False for a pack from a catalogue, which has nothing to download. */
	hasZip: z.boolean(),
})
export type PackDetail = z.input<typeof packDetail>

const songDetail = song.extend({
	packId: id,
	/** True once its pack has been published, unless it is hidden. Its charts then take plays. */
	isLive: z.boolean(),
	/** Your best score on each of its charts that you have played. Empty for a game. */
	myBests: z.array(z.object({ chartId: id, score, grade })),
	/** Null while the pack is withdrawn or back in review. Old scores still name its songs. */
	pack: z.object({ id, title: z.string(), coverUrl: z.string().nullable() }).nullable(),
})
export type SongDetail = z.input<typeof songDetail>

const foundChart = titledChart.extend({ lengthSec: z.int(), bpmMin: bpm, bpmMax: bpm })
export type FoundChart = z.input<typeof foundChart>

const libraryQuery = pageQuery.extend({ source: z.enum(SOURCES).optional() })

export const listPacks = route({
	method: 'GET',
	path: '/packs',
	summary:
		"The published packs, newest first. `search` looks in titles, songs' titles and artists",
	access: ['session', 'device', 'operator'],
	query: libraryQuery.extend({ search: text(MAX_SEARCH_LENGTH).default('') }),
	answers: { 200: pageOf(listedPack) },
})

export const getPack = route({
	method: 'GET',
	path: '/packs/:id',
	summary: 'A pack with its songs. Only its author and the moderators see an unpublished one',
	access: ['session', 'device'],
	params: idParams,
	answers: { 200: packDetail },
})

export const getSong = route({
	method: 'GET',
	path: '/songs/:id',
	summary: 'A song with its charts',
	access: ['session', 'device'],
	params: idParams,
	answers: { 200: songDetail },
})

export const listCharts = route({
	method: 'GET',
	path: '/charts',
	summary:
		'The published charts, easiest first. `bpm` matches a chart whose range overlaps it. `hash` finds each chart that takes plays, once',
	access: ['session', 'device', 'play', 'operator'],
	query: libraryQuery.extend({
		hash: chartHash.optional(),
		gameType: gameType.optional(),
		difficulty: range.optional(),
		length: range.optional(),
		bpm: range.optional(),
	}),
	answers: { 200: pageOf(foundChart) },
})

export const correctChartDifficulty = route({
	method: 'PUT',
	path: '/charts/:id/difficulty',
	summary: 'Correct a published chart, in every pack that holds it. XP and ratings are recounted',
	access: ['moderator'],
	params: idParams,
	body: z.object({ difficulty }),
	answers: { 200: z.object({ id, difficulty }) },
})
