import { integer, jsonb, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core'
import { profiles } from './accounts'
import { moment, sortKey } from './columns'

/**
 * Days count from 1970 in UTC. Each array starts with `day` and goes back a day at a time, with
 * null for a day spent unranked.
 */
export const rankHistory = pgTable(
	'rank_history',
	{
		playerId: uuid()
			.notNull()
			.references(() => profiles.playerId, { onDelete: 'cascade' }),
		day: integer().notNull(),
		peakRank: integer().notNull(),
		peakRating: integer().notNull(),
		peakDay: integer().notNull(),
		board: smallint().notNull(),
		/** The place that `countryRanks` and `regionRanks` are about. Null off local lists. */
		country: sortKey(),
		region: sortKey(),
		countryRanks: integer().array().$type<(number | null)[]>().notNull(),
		regionRanks: integer().array().$type<(number | null)[]>().notNull(),
		worldRanks: integer().array().$type<(number | null)[]>().notNull(),
		ratings: integer().array().$type<(number | null)[]>().notNull(),
	},
	({ playerId, board }) => [primaryKey({ columns: [playerId, board] })],
)

export interface FrozenKey {
	board: number
	shortfall: number
	reachedAt: string
	playerId: string
}

/** How many players of the world (`''`), of each country and of each region have been ranked. */
export type Tally = Record<string, number>

export type SnapshotProgress =
	| { stage: 'freezing'; afterPlayer: string }
	| { stage: 'ranking'; after: FrozenKey; tally: Tally }

/** One row for each day on which a snapshot began. */
export const rankSnapshots = pgTable('rank_snapshots', {
	day: integer().primaryKey(),
	/** Null stands for the start of the day. */
	takenAt: moment(),
	/** Null once it is complete. */
	progress: jsonb().$type<SnapshotProgress>(),
})

/** The ratings as the snapshot under way found them. Empty between snapshots. */
export const frozenRatings = pgTable(
	'frozen_ratings',
	{
		playerId: uuid().notNull(),
		reachedAt: moment().notNull(),
		shortfall: integer().notNull(),
		board: smallint().notNull(),
		country: sortKey(),
		region: sortKey(),
	},
	({ board, shortfall, reachedAt, playerId }) => [
		primaryKey({ columns: [board, shortfall, reachedAt, playerId] }),
	],
)
