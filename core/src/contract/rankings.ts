import { z } from 'zod'
import {
	country,
	flag,
	GAME_TYPES,
	id,
	idParams,
	locationType,
	nothing,
	pageQuery,
	requiredText,
} from './fields'
import { listedPlayer, playerCard } from './player'
import { playerBest } from './plays'
import { route } from './route'
import { scopeQuery } from './scope'

export { type Scope, SCOPES } from './scope'

export const BOARD_TYPES = ['all', ...GAME_TYPES] as const
export type BoardType = (typeof BOARD_TYPES)[number]

/** `type` filters by the chart, `padOnly` by the device that it was played on. */
export const board = z.object({ type: z.enum(BOARD_TYPES), padOnly: z.boolean() })
export type Board = z.input<typeof board>

export const boardQuery = z.object({
	type: z.enum(BOARD_TYPES).default('all'),
	padOnly: flag.default(false),
})

export const listQuery = boardQuery.extend(scopeQuery.shape)
export type ListQuery = z.output<typeof listQuery>

export const askedRank = z.coerce.number<number>().int().min(1).max(1_000_000_000)

/** Places gained in 7 days, negative if lost. Null for a newcomer, and among friends. */
const movement = z.int().nullable()

const rankingRow = z.object({ rank: z.int(), player: listedPlayer, rating: z.number(), movement })
export type RankingRow = z.input<typeof rankingRow>

/** The player one place above. `gap` is their rating less yours: 0 where they got there first. */
export const playerAhead = z.object({ player: playerCard, rating: z.number(), gap: z.number() })

export const ownStanding = z.object({
	/** Null when you are not on this list. */
	rank: z.int().nullable(),
	/**
	 * True on your own country's or region's list when your private profile keeps you off it, or
	 * will once you are ranked. `listedLocally` puts you on it.
	 */
	leftOffAsPrivate: z.boolean(),
	/** Null when you are unranked on this board. */
	rating: z.number().nullable(),
	/** Your best scores on this board; 5 make you ranked. */
	bestCount: z.int(),
	topPercent: z.number().nullable(),
	movement,
	ahead: playerAhead.nullable(),
})
export type OwnStanding = z.input<typeof ownStanding>

const rankingPage = z.object({
	total: z.int(),
	rows: z.array(rankingRow),
	me: ownStanding,
	next: z.string().nullable(),
	prev: z.string().nullable(),
})
export type RankingPage = z.input<typeof rankingPage>

export const getRankings = route({
	method: 'GET',
	path: '/rankings',
	summary:
		'A page of a ranking, and your own standing in it. `around=me` gives the top of a list ' +
		'that you are not on; a `rank` past the end gives no rows, and a `prev` to the last page',
	access: ['session'],
	query: listQuery
		.extend({
			...pageQuery.shape,
			around: z.literal('me').optional(),
			rank: askedRank.optional(),
		})
		.refine(({ cursor, around, rank }) => [cursor, around, rank].filter(Boolean).length < 2, {
			path: ['cursor'],
			error: 'Send only one of cursor, around and rank.',
		}),
	answers: { 200: rankingPage },
})

export const listRankingPlaces = route({
	method: 'GET',
	path: '/rankings/places',
	summary: 'Ranked players in each country that has any or, given a `country`, in each region',
	access: ['session'],
	query: boardQuery.extend({ country: country.optional() }),
	answers: { 200: z.object({ rows: z.array(z.object({ code: z.string(), players: z.int() })) }) },
})

export const searchRankings = route({
	method: 'GET',
	path: '/rankings/search',
	summary: 'Up to 20 players of a list found by name, whatever the case or accents, with ranks',
	access: ['session'],
	query: listQuery.extend({ name: requiredText(40) }),
	answers: { 200: z.object({ rows: z.array(rankingRow) }) },
})

const placing = z.object({ rank: z.int(), total: z.int(), movement })
export type Placing = z.input<typeof placing>

const boardRanks = board.extend({
	rating: z.number(),
	world: placing,
	/** Both are null for a player whose private profile keeps them off these lists. */
	country: placing.nullable(),
	region: placing.nullable(),
})
export type BoardRanks = z.input<typeof boardRanks>

export const getPlayerRanks = route({
	method: 'GET',
	path: '/players/:id/ranks',
	summary: "A player's ranks on each board where they are ranked. 404 if the profile is hidden",
	access: ['session'],
	params: idParams,
	answers: { 200: z.object({ rows: z.array(boardRanks) }) },
})

const countedScore = playerBest.extend({ value: z.number(), locationType })
export type CountedScore = z.input<typeof countedScore>

export const getRatingBreakdown = route({
	method: 'GET',
	path: '/players/:id/rating',
	summary:
		'The up to 30 scores that make a rating, highest value first. 404 if the profile is hidden',
	access: ['session'],
	params: idParams,
	query: boardQuery,
	answers: {
		200: z.object({
			rating: z.number().nullable(),
			bestCount: z.int(),
			rows: z.array(countedScore),
		}),
	},
})

/** A friend who passed you, with the broadest board on which they did. */
export const pass = board.extend({ player: playerCard })
export type Pass = z.input<typeof pass>

export const listPasses = route({
	method: 'GET',
	path: '/me/passes',
	summary: 'Friends who passed you and are still ahead, newest first, until you mark them seen',
	access: ['session'],
	answers: { 200: z.object({ rows: z.array(pass) }) },
})

export const markPassesSeen = route({
	method: 'POST',
	path: '/me/passes/seen',
	summary: 'Say that you have been told of these friends passing you',
	access: ['session'],
	body: z.object({ playerIds: z.array(id).max(1000) }),
	answers: { 204: nothing },
})
