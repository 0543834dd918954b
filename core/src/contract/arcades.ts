import { z } from 'zod'
import { topLevelRegion } from '../rules/subdivisions'
import { titledChart } from './chart'
import {
	country,
	gameType,
	grade,
	id,
	idParams,
	instant,
	nothing,
	pageOf,
	pageQuery,
	region,
	regionInCountry,
	requiredText,
	score,
	text,
} from './fields'
import { playerCard } from './player'
import { route } from './route'

const arcade = z.object({ id, name: z.string(), country: z.string(), region: z.string() })

const listedArcade = arcade.extend({ machineCount: z.int() })
export type ListedArcade = z.input<typeof listedArcade>

const machine = z.object({
	id,
	name: z.string(),
	model: z.string().nullable(),
	gameType,
	online: z.boolean(),
})

const arcadeDetails = arcade.extend({
	/** Empty if the operator gave none. */
	address: z.string(),
	lat: z.number(),
	lng: z.number(),
	machines: z.array(machine),
	events: z.array(z.object({ id, title: z.string(), startsAt: instant })),
})
export type ArcadeDetails = z.input<typeof arcadeDetails>

/** It says where someone was, so it has no time. */
const localScore = z.object({ player: playerCard, score, grade })
export type LocalScore = z.input<typeof localScore>

const localRecord = localScore.extend({ chart: titledChart })
export type LocalRecord = z.input<typeof localRecord>

const rankedScore = localScore.extend({ rank: z.int() })
export type RankedLocalScore = z.input<typeof rankedScore>

/** Other players' scores are those that arrived before this cut-off. Your own are current. */
const asOf = instant

export const listArcades = route({
	method: 'GET',
	path: '/arcades',
	summary: 'Arcades by name. `search` is any part of a name',
	access: ['session', 'operator'],
	query: pageQuery.extend({
		search: text(100).optional(),
		country: country.optional(),
		region: text(6).toUpperCase().optional(),
	}),
	answers: { 200: pageOf(listedArcade) },
})

export const getArcade = route({
	method: 'GET',
	path: '/arcades/:id',
	summary: 'An arcade with its machines and its next 50 events',
	access: ['session', 'operator'],
	params: idParams,
	answers: { 200: arcadeDetails },
})

export const listArcadeBoards = route({
	method: 'GET',
	path: '/arcades/:id/boards',
	summary: "Each chart played at an arcade, hardest first, with the arcade's top score on it",
	access: ['session'],
	params: idParams,
	query: pageQuery,
	answers: { 200: pageOf(localRecord).extend({ asOf }) },
})

export const getArcadeBoard = route({
	method: 'GET',
	path: '/arcades/:id/boards/:chartId',
	summary:
		"The top 50 players on a chart, by scores made on an arcade's machines, and your own best there",
	access: ['session'],
	params: idParams.extend({ chartId: id }),
	answers: {
		200: z.object({
			chart: titledChart,
			asOf,
			rows: z.array(rankedScore),
			me: rankedScore.nullable(),
		}),
	},
})

const arcadeFields = z.object({
	name: requiredText(100),
	address: text(200).optional(),
	country,
	/** A smaller subdivision, such as FR-75, stands for the region that holds it. */
	region: region.overwrite(topLevelRegion),
	lat: z.number().min(-90).max(90),
	lng: z.number().min(-180).max(180),
})

export const newArcade = arcadeFields
	.extend({ region: arcadeFields.shape.region.default('') })
	.check(regionInCountry)

export const createArcade = route({
	method: 'POST',
	path: '/operator/arcades',
	summary: 'Add an arcade',
	access: ['operator'],
	body: newArcade,
	answers: { 201: z.object({ id }) },
})

export const editArcade = route({
	method: 'PATCH',
	path: '/operator/arcades/:id',
	summary: "Correct an arcade's details",
	access: ['operator'],
	params: idParams,
	body: arcadeFields.partial(),
	answers: { 200: arcadeDetails },
})

export const removeArcade = route({
	method: 'DELETE',
	path: '/operator/arcades/:id',
	summary: 'Remove an arcade and revoke its machines. Plays made there still count',
	access: ['operator'],
	params: idParams,
	answers: { 204: nothing },
})

export const revokeMachine = route({
	method: 'DELETE',
	path: '/operator/machines/:id',
	summary: "Revoke an arcade machine's token, and sign out whoever is on it. Its scores stay",
	access: ['operator'],
	params: idParams,
	answers: { 204: nothing },
})

export const createArcadeEvent = route({
	method: 'POST',
	path: '/operator/arcades/:id/events',
	summary: 'Add an upcoming event to an arcade',
	access: ['operator'],
	params: idParams,
	body: z.object({ title: requiredText(100), startsAt: instant }),
	answers: { 201: z.object({ id }) },
})

export const removeArcadeEvent = route({
	method: 'DELETE',
	path: '/operator/events/:id',
	summary: "Remove an arcade's event",
	access: ['operator'],
	params: idParams,
	answers: { 204: nothing },
})
