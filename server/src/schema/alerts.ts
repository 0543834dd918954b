import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { moment } from './columns'

/**
 * The last alert that a player got on each topic, for the kinds that have a rate or wait to be seen.
 * It has no foreign keys, so that raising an alert never waits for a lock on another player.
 */
export const alerts = pgTable(
	'alerts',
	{
		recipientId: uuid().notNull(),
		/** The alert's switch and what it is about, such as `friendPassed:<player id>`. */
		topic: text().notNull(),
		id: uuid().notNull(),
		/** The player who caused it, if one did. */
		senderId: uuid(),
		raisedAt: moment().notNull(),
		/** The alert without its player. Null once it has been seen, or if its kind does not wait. */
		unseen: jsonb(),
	},
	(table) => [
		primaryKey({ columns: [table.recipientId, table.topic] }),
		index('alerts_sender').on(table.senderId),
	],
)
