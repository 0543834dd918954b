import { z } from 'zod'
import { titledChart } from './chart'
import {
	id,
	idParams,
	instant,
	nothing,
	pageOf,
	pageQuery,
	requiredText,
	score,
	text,
} from './fields'
import { cardOrDeletedPlayer } from './player'
import { route } from './route'

/** In the order that a tournament passes through them. */
export const TOURNAMENT_STATUSES = [
	'announced',
	'registration',
	'qualifiers',
	'bracket',
	'finished',
] as const
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number]

export const MAX_ENTRANTS = 1024
const MAX_CHARTS = 20

const status = z.enum(TOURNAMENT_STATUSES)

const summary = z.object({
	id,
	name: z.string(),
	status,
	/** Only plays made on a pad count in its qualifiers. */
	padOnly: z.boolean(),
	startsAt: instant,
	entrantCount: z.int(),
})

const listedTournament = summary.extend({ entered: z.boolean() })
export type ListedTournament = z.input<typeof listedTournament>

const seed = z.int().nullable()

const entry = z.object({
	player: cardOrDeletedPlayer,
	qualifierScore: z.int().nullable(),
	seed,
	placing: z.int().nullable(),
})
export type Entry = z.input<typeof entry>

/** A deleted player has a seed here but no id. */
const match = z.object({
	id,
	round: z.int(),
	slot: z.int(),
	playerA: id.nullable(),
	playerB: id.nullable(),
	winner: id.nullable(),
	seedA: seed,
	seedB: seed,
	winnerSeed: seed,
	walkover: z.boolean(),
})
export type Match = z.input<typeof match>

const tournament = summary.extend({
	description: z.string(),
	charts: z.array(titledChart),
	/** By seed, or by qualifier score until there are seeds. */
	entries: z.array(entry),
	/** By round, then slot. */
	matches: z.array(match),
})
export type Tournament = z.input<typeof tournament>

const details = z.object({
	name: requiredText(100),
	description: text(1000).optional(),
	padOnly: z.boolean().optional(),
	chartIds: z
		.array(id)
		.min(1, 'Give at least one chart.')
		.max(MAX_CHARTS, `Give at most ${MAX_CHARTS} charts.`)
		.overwrite((ids) => [...new Set(ids)]),
	startsAt: instant,
})
export type TournamentDetails = z.output<typeof details>

export const listTournaments = route({
	method: 'GET',
	path: '/tournaments',
	summary: 'Tournaments: open ones, then running, announced and finished ones',
	access: ['session', 'operator'],
	query: pageQuery,
	answers: { 200: pageOf(listedTournament) },
})

export const getTournament = route({
	method: 'GET',
	path: '/tournaments/:id',
	summary: 'A tournament with its charts, standings, bracket and placings',
	access: ['session', 'operator'],
	params: idParams,
	answers: { 200: tournament },
})

export const listQualifierScores = route({
	method: 'GET',
	path: '/tournaments/:id/my-scores',
	summary: 'Your score that counts in the qualifiers on each chart where you have one',
	access: ['session'],
	params: idParams,
	answers: { 200: z.object({ rows: z.array(z.object({ chartId: id, score })) }) },
})

export const enterTournament = route({
	method: 'POST',
	path: '/tournaments/:id/entries',
	summary: 'Register. 409 outside registration, or when full. A repeat changes nothing',
	access: ['session'],
	params: idParams,
	answers: { 201: listedTournament },
})

export const withdrawFromTournament = route({
	method: 'DELETE',
	path: '/tournaments/:id/entries',
	summary: 'Withdraw. 409 outside registration',
	access: ['session'],
	params: idParams,
	answers: { 204: nothing },
})

export const createTournament = route({
	method: 'POST',
	path: '/operator/tournaments',
	summary: 'Announce a tournament',
	access: ['operator'],
	body: details,
	answers: { 201: summary },
})

export const editTournament = route({
	method: 'PATCH',
	path: '/operator/tournaments/:id',
	summary: 'Change a tournament. Its charts and `padOnly` are fixed once qualifiers open',
	access: ['operator'],
	params: idParams,
	body: details.partial(),
	answers: { 200: summary },
})

export const advanceTournament = route({
	method: 'POST',
	path: '/operator/tournaments/:id/advance',
	summary: 'Move a tournament one status on. Finishing needs the winner of the final',
	access: ['operator'],
	params: idParams,
	/** With `from`, the answer is 409 unless that is its status, so a repeat cannot skip one. */
	body: z.object({ from: status.optional() }).optional(),
	answers: { 200: summary },
})

export const cancelTournament = route({
	method: 'DELETE',
	path: '/operator/tournaments/:id',
	summary: 'Remove a tournament with its entries and matches. 409 once it has final results',
	access: ['operator'],
	params: idParams,
	answers: { 204: nothing },
})

export const setMatchWinner = route({
	method: 'POST',
	path: '/operator/matches/:id/winner',
	summary: 'Enter or correct a winner. A correction clears the results that followed from it',
	access: ['operator'],
	params: idParams,
	body: z.object({ playerId: id }),
	answers: { 200: z.object({ tournamentId: id, clearedResults: z.int() }) },
})
