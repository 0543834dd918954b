import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { sessions, users } from './accounts'
import { moment } from './columns'

/** Two rows a pair, one from each side, so that a player's list is one index range. */
export const friendships = pgTable(
	'friendships',
	{
		playerId: uuid()
			.notNull()
			.references(() => users.id),
		otherId: uuid()
			.notNull()
			.references(() => users.id),
		status: text({ enum: ['outgoing', 'incoming', 'accepted'] }).notNull(),
		favourite: boolean().notNull().default(false),
		createdAt: moment().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.playerId, table.otherId] }),
		index('friendships_favourite_of')
			.on(table.otherId)
			.where(sql`favourite`),
	],
)

export const blocks = pgTable(
	'blocks',
	{
		blockerId: uuid()
			.notNull()
			.references(() => users.id),
		blockedId: uuid()
			.notNull()
			.references(() => users.id),
		createdAt: moment().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.blockerId, table.blockedId] }),
		index('blocks_blocked').on(table.blockedId),
	],
)

/** One for each phone, gone with its session. */
export const pushTokens = pgTable('push_tokens', {
	token: text().primaryKey(),
	sessionId: uuid()
		.notNull()
		.unique('push_tokens_session_unique')
		.references(() => sessions.id, { onDelete: 'cascade' }),
})
