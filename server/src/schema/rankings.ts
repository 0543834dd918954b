import { VISIBILITIES } from '@rhythm/core/contract/fields'
import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import {
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	smallint,
	text,
	uuid,
} from 'drizzle-orm/pg-core'
import { moment, sortKey } from './columns'

/** The columns of `ratings` that a page reads for each of its rows. */
export const ENTRY_FIELDS = [
	'playerId',
	'rating',
	'displayName',
	'avatarKey',
	'profileVisibility',
	'country',
	'region',
	'level',
] as const

/**
 * One row for each board on which a player has enough best scores to rank. It repeats all that a list
 * shows of the player, since looking that up for each row would be most of a page's cost.
 */
export const ratings = pgTable(
	'ratings',
	{
		playerId: uuid().notNull(),
		/** The time of the newest counted score when the rating last changed. */
		reachedAt: moment().notNull(),
		/** In steps of 0.0001. */
		rating: integer().notNull(),
		/** Steps below the highest rating: it lets a list's whole order ascend, as a keyset needs. */
		shortfall: integer()
			.notNull()
			.generatedAlwaysAs(sql.raw(`${MAX_RATING_STEPS} - rating`)),
		bestCount: integer().notNull(),
		level: integer().notNull(),
		/** An index into `BOARDS`. */
		board: smallint().notNull(),
		/** False while the player is suspended. The row stays, to keep their place in a tie. */
		listed: boolean().notNull().default(true),
		/** Both are null for a player who may not be on local lists, which keeps them off those. */
		country: sortKey(),
		region: sortKey(),
		displayName: text().notNull(),
		avatarKey: text(),
		profileVisibility: text({ enum: VISIBILITIES }).notNull(),
	},
	(table) => {
		const { playerId, board, country, region, rating, shortfall, reachedAt } = table
		const order = [shortfall, reachedAt, playerId]
		const shown = ENTRY_FIELDS.map((field) => table[field]).filter((each) => each !== playerId)
		return [
			primaryKey({ columns: [playerId, board] }),
			// Friends' ratings are read, and compared with a play's, without visiting the table.
			index('ratings_player').on(playerId, board, rating),
			// So is a page of the world's list.
			index('ratings_world')
				.on(board, ...order, ...shown)
				.where(sql`listed`),
			index('ratings_country')
				.on(board, country, ...order)
				.where(sql`listed`),
			index('ratings_region')
				.on(board, country, region, ...order)
				.where(sql`listed`),
		]
	},
)

export type Rating = typeof ratings.$inferSelect

/** How many players of a list have `shortfall / width = bucket`. A missing row means none. */
export const rankCounts = pgTable(
	'rank_counts',
	{
		board: smallint().notNull(),
		width: smallint().notNull(),
		bucket: smallint().notNull(),
		players: integer().notNull(),
		/** `''` for the world, `US` for a country, `US:US-CA` for a region. */
		place: sortKey().notNull(),
	},
	({ board, width, place, bucket }) => [primaryKey({ columns: [board, width, place, bucket] })],
)

/** One row, made at start, that every process shares. */
export const rankingState = pgTable('ranking_state', {
	id: boolean().primaryKey().default(true),
	/** Goes up with each change that no cached page may outlive. */
	epoch: integer().notNull().default(0),
	cursorKey: uuid().notNull().defaultRandom(),
})
