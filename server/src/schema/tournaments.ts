import { TOURNAMENT_STATUSES } from '@rhythm/core/contract/tournaments'
import { sql } from 'drizzle-orm'
import {
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	unique,
	uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment } from './columns'

export const tournaments = pgTable(
	'tournaments',
	{
		id: uuid().primaryKey().defaultRandom(),
		name: text().notNull(),
		description: text().notNull().default(''),
		padOnly: boolean().notNull().default(false),
		status: text({ enum: TOURNAMENT_STATUSES }).notNull().default('announced'),
		chartIds: uuid().array().notNull(),
		startsAt: moment().notNull(),
		/** A late play counts only if it was made after this. */
		qualifiersOpenedAt: moment(),
		entrantCount: integer().notNull().default(0),
		/** Rises with each change to the tournament, its entries or its matches, under this row's lock. */
		revision: integer().notNull().default(0),
		/** The list shows the highest first. */
		prominence: integer()
			.notNull()
			.generatedAlwaysAs(
				sql`array_position(array['finished', 'announced', 'bracket', 'qualifiers', 'registration'], status)`,
			),
	},
	(table) => [index('tournaments_list').on(table.prominence, table.startsAt, table.id)],
)

export const entries = pgTable(
	'entries',
	{
		id: uuid().primaryKey().defaultRandom(),
		tournamentId: uuid()
			.notNull()
			.references(() => tournaments.id),
		/** Null once a seeded player has deleted their account. */
		playerId: uuid().references(() => users.id),
		/** False for a suspended or deleted player. */
		active: boolean().notNull().default(true),
		qualifierScore: integer(),
		/** The revision at which they reached that score or, with none, registered. */
		reached: integer().notNull(),
		seed: integer(),
	},
	(table) => [
		unique('entries_once').on(table.tournamentId, table.playerId),
		index('entries_player').on(table.playerId),
	],
)

/** The plays that fell within the qualifiers. Times could not tell: two can share a millisecond. */
export const qualifierPlays = pgTable(
	'qualifier_plays',
	{
		entryId: uuid()
			.notNull()
			.references(() => entries.id, { onDelete: 'cascade' }),
		playId: uuid().notNull(),
		revision: integer().notNull(),
	},
	(table) => [primaryKey({ columns: [table.entryId, table.playId] })],
)

/** A match names seeds and not players, so that it outlives their accounts. */
export const matches = pgTable(
	'matches',
	{
		id: uuid().primaryKey().defaultRandom(),
		tournamentId: uuid()
			.notNull()
			.references(() => tournaments.id),
		round: integer().notNull(),
		slot: integer().notNull(),
		seedA: integer(),
		seedB: integer(),
		winnerSeed: integer(),
		walkover: boolean().notNull(),
	},
	(table) => [unique('matches_place').on(table.tournamentId, table.round, table.slot)],
)
