import { sql } from 'drizzle-orm'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { arcades } from './arcades'
import { moment } from './columns'

export const presence = pgTable(
	'presence',
	{
		playerId: uuid()
			.primaryKey()
			.references(() => users.id),
		lastSeenAt: moment().notNull(),
		/**
		 * What the last write found, so that exactly one process announces each arrival and each
		 * leaving. Whether a player is online depends on `lastSeenAt` alone.
		 */
		phase: text({ enum: ['arrived', 'stayed', 'left'] })
			.notNull()
			.default('left'),
		/** Kept for an hour after a play there. */
		arcadeId: uuid().references(() => arcades.id, { onDelete: 'set null' }),
		arcadePlayedAt: moment(),
	},
	(table) => [
		index('presence_present')
			.on(table.lastSeenAt)
			.where(sql`phase <> 'left'`),
		index('presence_at_arcade')
			.on(table.arcadePlayedAt)
			.where(sql`arcade_played_at is not null`),
	],
)
