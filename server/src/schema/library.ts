import { GAME_TYPES } from '@rhythm/core/contract/fields'
import { PACK_STATUSES } from '@rhythm/core/contract/library'
import { boolean, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment } from './columns'

export const packs = pgTable('packs', {
	id: uuid().primaryKey().defaultRandom(),
	title: text().notNull(),
	description: text().notNull().default(''),
	coverKey: text(),
	archiveKey: text(),
	authorId: uuid().references(() => users.id),
	official: boolean().notNull(),
	status: text({ enum: PACK_STATUSES }).notNull(),
	/** When it was first published; null if it never was. */
	publishedAt: moment(),
	createdAt: moment().notNull(),
})

export const songs = pgTable(
	'songs',
	{
		id: uuid().primaryKey().defaultRandom(),
		packId: uuid()
			.notNull()
			.references(() => packs.id),
		position: integer().notNull(),
		title: text().notNull(),
		artist: text().notNull(),
		lengthSec: integer().notNull(),
		bpmMin: integer().notNull(),
		bpmMax: integer().notNull(),
	},
	(table) => [index('songs_pack').on(table.packId, table.position)],
)

export const charts = pgTable(
	'charts',
	{
		id: uuid().primaryKey().defaultRandom(),
		songId: uuid()
			.notNull()
			.references(() => songs.id),
		position: integer().notNull(),
		gameType: text({ enum: GAME_TYPES }).notNull(),
		difficulty: smallint().notNull(),
		noteCount: integer().notNull(),
	},
	(table) => [
		index('charts_song').on(table.songId, table.position),
		index('charts_difficulty').on(table.difficulty, table.id),
	],
)
