import { GAME_TYPES } from '@rhythm/core/contract/fields'
import {
	bigint,
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment } from './columns'

// Plays and bests have no foreign keys: checking millions would triple the time of a bulk load.

/** A play counts unless it or its pack is hidden. */
export const plays = pgTable(
	'plays',
	{
		id: uuid().primaryKey(),
		/** After a deletion, a new and empty `users` row. */
		playerId: uuid().notNull(),
		chartId: uuid().notNull(),
		/** Null for a deleted player's plays at home. */
		deviceId: uuid(),
		/** Null at home. */
		arcadeId: uuid(),
		playedAt: moment().notNull(),
		score: integer().notNull(),
		onPad: boolean().notNull(),
		hidden: boolean().notNull().default(false),
	},
	(table) => [
		index('plays_player').on(table.playerId, table.playedAt),
		index('plays_newest').on(table.playedAt, table.id),
	],
)

/** A player's best play on a chart and, in a second row, their best made on a pad. */
export const bests = pgTable(
	'bests',
	{
		playerId: uuid().notNull(),
		chartId: uuid().notNull(),
		playId: uuid().notNull(),
		playedAt: moment().notNull(),
		score: integer().notNull(),
		/** Score × difficulty. With the chart's type here too, a rating needs no join. */
		points: integer().notNull(),
		gameType: text({ enum: GAME_TYPES }).notNull(),
		padOnly: boolean().notNull(),
		/** False while the player is suspended. */
		listed: boolean().notNull().default(true),
	},
	(table) => [
		primaryKey({ columns: [table.playerId, table.padOnly, table.chartId] }),
		index('bests_leaderboard').on(
			table.chartId,
			table.padOnly,
			table.listed,
			table.score.desc().nullsFirst(),
			table.playedAt,
			table.playId,
		),
	],
)

/** A player without a row has no XP yet. */
export const progress = pgTable('progress', {
	playerId: uuid()
		.primaryKey()
		.references(() => users.id),
	xp: bigint({ mode: 'number' }).notNull(),
})

/** Players whose bests, XP and ratings wait to be worked out again, after a change to a pack. */
export const pendingRecounts = pgTable('pending_recounts', { playerId: uuid().primaryKey() })
