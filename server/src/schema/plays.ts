import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'

/** A player without a row has no XP yet. */
export const progress = pgTable('progress', {
	playerId: uuid()
		.primaryKey()
		.references(() => users.id),
	xp: bigint({ mode: 'number' }).notNull(),
})
