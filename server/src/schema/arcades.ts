import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { moment, sortKey } from './columns'

export const arcades = pgTable(
	'arcades',
	{
		id: uuid().primaryKey().defaultRandom(),
		name: text().notNull(),
		/** The name through `foldForSearch`. */
		searchKey: sortKey().notNull(),
		address: text().notNull().default(''),
		country: text().notNull(),
		region: text().notNull(),
		lat: doublePrecision().notNull(),
		lng: doublePrecision().notNull(),
	},
	(table) => [
		index('arcades_by_name').on(table.searchKey, table.id),
		index('arcades_in_country').on(table.country, table.searchKey, table.id),
		index('arcades_in_region').on(table.region, table.searchKey, table.id),
		index('arcades_search_within').using('gin', table.searchKey.op('gin_trgm_ops')),
	],
)

export const arcadeEvents = pgTable(
	'arcade_events',
	{
		id: uuid().primaryKey().defaultRandom(),
		arcadeId: uuid()
			.notNull()
			.references(() => arcades.id, { onDelete: 'cascade' }),
		title: text().notNull(),
		startsAt: moment().notNull(),
	},
	(table) => [index('arcade_events_upcoming').on(table.arcadeId, table.startsAt, table.id)],
)
