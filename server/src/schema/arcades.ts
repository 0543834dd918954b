import { doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core'

export const arcades = pgTable('arcades', {
	id: uuid().primaryKey().defaultRandom(),
	name: text().notNull(),
	country: text().notNull(),
	region: text().notNull(),
	lat: doublePrecision().notNull(),
	lng: doublePrecision().notNull(),
})
