import { GAME_TYPES } from '@rhythm/core/contract/fields'
import { AWARD_CODES } from '@rhythm/core/rules/awards'
import { sql } from 'drizzle-orm'
import {
	bigint,
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	smallint,
	text,
	uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment, sortKey } from './columns'

// Plays and bests have no foreign keys: checking millions would triple the time of a bulk load.

/** Who may see a play in the feed. Each takes in the ones before it. */
export const AUDIENCE = { nobody: -1, self: 0, friends: 1, everyone: 2 }

/** A play counts unless it is hidden or its chart is dormant. */
export const plays = pgTable(
	'plays',
	{
		id: uuid().primaryKey(),
		/** After a deletion, a new and empty `users` row. */
		playerId: uuid().notNull(),
		/** The chart's `countsAs`, whichever copy was played. */
		chartId: uuid().notNull(),
		/** Null for a deleted player's plays at home. */
		deviceId: uuid(),
		/** Null at home. */
		arcadeId: uuid(),
		/** When the song ended. */
		playedAt: moment().notNull(),
		/** How long after that the play arrived. Zero unless the game said that it was late. */
		lateMs: integer().notNull().default(0),
		score: integer().notNull(),
		onPad: boolean().notNull(),
		hidden: boolean().notNull().default(false),
		/** Who could see the player's status at the time. */
		audience: smallint().notNull().default(AUDIENCE.self),
	},
	(table) => [
		// The last four let the friends' feed try each friend without visiting the table.
		index('plays_player').on(
			table.playerId,
			table.playedAt,
			table.id,
			table.chartId,
			table.score,
			table.audience,
			table.hidden,
		),
		// Finds the players to recount when a chart changes.
		index('plays_chart').on(table.chartId),
		index('plays_newest').on(table.playedAt, table.id),
	],
)

export type Play = typeof plays.$inferSelect

/** A player's best play on a chart and, in a second row, their best made on a pad. */
export const bests = pgTable(
	'bests',
	{
		playerId: uuid().notNull(),
		chartId: uuid().notNull(),
		playId: uuid().notNull(),
		/** Ties go by this, so that a backdated play takes nobody's place. */
		arrivedAt: moment().notNull(),
		lateMs: integer().notNull().default(0),
		score: integer().notNull(),
		/** Score × difficulty. With the chart's type here too, a rating needs no join. */
		points: integer().notNull(),
		gameType: text({ enum: GAME_TYPES }).notNull(),
		padOnly: boolean().notNull(),
		/** False while the player is suspended. */
		listed: boolean().notNull().default(true),
		/** The player's. Both are null unless they may be on local lists. */
		country: sortKey(),
		region: sortKey(),
	},
	(table) => [
		primaryKey({ columns: [table.playerId, table.padOnly, table.chartId] }),
		index('bests_country_leaderboard')
			.on(
				table.chartId,
				table.padOnly,
				table.country,
				table.score.desc().nullsFirst(),
				table.arrivedAt,
				table.playId,
			)
			.where(sql`listed and country is not null`),
		index('bests_region_leaderboard')
			.on(
				table.chartId,
				table.padOnly,
				table.country,
				table.region,
				table.score.desc().nullsFirst(),
				table.arrivedAt,
				table.playId,
			)
			.where(sql`listed and region is not null`),
		index('bests_leaderboard').on(
			table.chartId,
			table.padOnly,
			table.listed,
			table.score.desc().nullsFirst(),
			table.arrivedAt,
			table.playId,
			table.playerId,
		),
	],
)

/** Each play that raised a player's best on a chart at one arcade. A board may show an older one. */
export const arcadeBests = pgTable(
	'arcade_bests',
	{
		playerId: uuid().notNull(),
		arcadeId: uuid().notNull(),
		chartId: uuid().notNull(),
		playId: uuid().notNull(),
		arrivedAt: moment().notNull(),
		score: integer().notNull(),
		/** The chart's, so that one index orders both an arcade's boards and the scores on each. */
		difficulty: integer().notNull(),
		/** False while the player is suspended. */
		listed: boolean().notNull().default(true),
	},
	(table) => [
		primaryKey({ columns: [table.playerId, table.arcadeId, table.chartId, table.score] }),
		index('arcade_bests_boards')
			.on(
				table.arcadeId,
				table.difficulty.desc().nullsFirst(),
				table.chartId.desc().nullsFirst(),
				table.score.desc().nullsFirst(),
				table.arrivedAt,
				table.playId,
			)
			.where(sql`listed`),
	],
)

/** How many listed bests of a leaderboard fall in each bucket of scores. A missing row means none. */
export const scoreCounts = pgTable(
	'score_counts',
	{
		chartId: uuid().notNull(),
		players: integer().notNull(),
		bucket: smallint().notNull(),
		padOnly: boolean().notNull(),
		/** `''` for the world, `US` for a country, `US:US-CA` for a region. */
		place: sortKey().notNull().default(''),
	},
	(table) => [primaryKey({ columns: [table.chartId, table.padOnly, table.place, table.bucket] })],
)

/** Each names the first play that reached its threshold, of those that count. */
export const awards = pgTable(
	'awards',
	{
		playerId: uuid().notNull(),
		playId: uuid().notNull(),
		earnedAt: moment().notNull(),
		code: text({ enum: AWARD_CODES }).notNull(),
	},
	(table) => [primaryKey({ columns: [table.playerId, table.code] })],
)

/** A player without a row has no XP yet. */
export const progress = pgTable(
	'progress',
	{
		playerId: uuid()
			.primaryKey()
			.references(() => users.id),
		xp: bigint({ mode: 'number' }).notNull(),
	},
	// So that a page's levels are read without visiting the table.
	(table) => [index('progress_listed').on(table.playerId, table.xp)],
)

/** Players whose bests, XP and ratings wait to be worked out again, after a change to a chart. */
export const pendingRecounts = pgTable('pending_recounts', { playerId: uuid().primaryKey() })
