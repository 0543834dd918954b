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
		/** Null if the player has not been seen since they last came out of hiding. */
		lastSeenAt: moment(),
		/** The last connect or ping, for as long as the app counts as open. */
		appSeenAt: moment(),
		/**
		 * What the last write found, so that exactly one process announces each change: the player
		 * came online, opened the app while online, stayed as they were, or went offline.
		 */
		phase: text({ enum: ['arrived', 'opened_app', 'stayed', 'left'] })
			.notNull()
			.default('left'),
		/** When the player last came out of hiding. Plays made before then stay out of their status. */
		hiddenUntil: moment(),
		/** Kept for an hour after a play there. */
		arcadeId: uuid().references(() => arcades.id, { onDelete: 'set null' }),
		arcadePlayedAt: moment(),
	},
	(table) => [
		index('presence_present')
			.on(table.lastSeenAt)
			.where(sql`phase <> 'left'`),
		index('presence_in_app')
			.on(table.appSeenAt)
			.where(sql`app_seen_at is not null`),
		index('presence_at_arcade')
			.on(table.arcadePlayedAt)
			.where(sql`arcade_played_at is not null`),
	],
)
