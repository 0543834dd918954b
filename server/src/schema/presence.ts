import { pgTable, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment } from './columns'

export const presence = pgTable('presence', {
	playerId: uuid()
		.primaryKey()
		.references(() => users.id),
	lastSeenAt: moment().notNull(),
})
