import { MESSAGE_KINDS } from '@rhythm/core/contract/chat'
import {
	boolean,
	foreignKey,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment } from './columns'

/** A sender locks this row to take the next `seq`, so messages commit in that order. */
export const conversations = pgTable('conversations', {
	id: uuid().primaryKey().defaultRandom(),
	lastSeq: integer().notNull().default(0),
	createdAt: moment().notNull(),
})

export const conversationMembers = pgTable(
	'conversation_members',
	{
		conversationId: uuid()
			.notNull()
			.references(() => conversations.id, { onDelete: 'cascade' }),
		playerId: uuid()
			.notNull()
			.references(() => users.id),
		/** The other player of a direct chat. Null in a group. */
		partnerId: uuid().references(() => users.id),
		readSeq: integer().notNull().default(0),
		/** How many messages this member has written here, hidden ones included. */
		sentCount: integer().notNull().default(0),
	},
	(table) => [
		primaryKey({ columns: [table.conversationId, table.playerId] }),
		uniqueIndex('conversation_members_pair').on(table.playerId, table.partnerId),
	],
)

export const messages = pgTable(
	'messages',
	{
		id: uuid().primaryKey().defaultRandom(),
		conversationId: uuid()
			.notNull()
			.references(() => conversations.id, { onDelete: 'cascade' }),
		seq: integer().notNull(),
		senderId: uuid()
			.notNull()
			.references(() => users.id),
		clientId: text().notNull(),
		kind: text({ enum: MESSAGE_KINDS }).notNull().default('text'),
		text: text().notNull(),
		sentAt: moment().notNull(),
		hidden: boolean().notNull().default(false),
	},
	(table) => [
		uniqueIndex('messages_order').on(table.conversationId, table.seq),
		// Holds all that dates a chat and counts its unread messages, so that neither visits the table.
		index('messages_shown').on(
			table.conversationId,
			table.seq,
			table.senderId,
			table.sentAt,
			table.hidden,
			table.kind,
		),
		uniqueIndex('messages_once').on(table.senderId, table.clientId, table.conversationId),
	],
)

/** Group messages that were written across a block. Lifting the block does not deliver them. */
export const withheldMessages = pgTable(
	'withheld_messages',
	{
		playerId: uuid().notNull(),
		conversationId: uuid().notNull(),
		seq: integer().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.playerId, table.conversationId, table.seq] }),
		foreignKey({
			name: 'withheld_messages_member',
			columns: [table.conversationId, table.playerId],
			foreignColumns: [conversationMembers.conversationId, conversationMembers.playerId],
		}).onDelete('cascade'),
	],
)
