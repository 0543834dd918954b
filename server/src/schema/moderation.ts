import { MODERATOR_ACTIONS, REASONS, TARGET_TYPES } from '@rhythm/core/contract/reports'
import type { FastPlays } from '@rhythm/core/rules/fast-plays'
import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { moment } from './columns'

// Each column that names a player becomes null when their account is deleted.

export const moderatorActions = pgTable(
	'moderator_actions',
	{
		id: uuid().primaryKey().defaultRandom(),
		seq: integer().generatedAlwaysAsIdentity().unique('moderator_actions_order'),
		moderatorId: uuid().references(() => users.id),
		action: text({ enum: MODERATOR_ACTIONS }).notNull(),
		targetType: text({ enum: TARGET_TYPES }).notNull(),
		/** Null once its author's account is deleted. */
		targetId: uuid(),
		/** Whose content or account it was. */
		playerId: uuid().references(() => users.id),
		takenAt: moment().notNull(),
	},
	(table) => [
		index('moderator_actions_moderator').on(table.moderatorId),
		index('moderator_actions_player').on(table.playerId, table.seq),
		index('moderator_actions_target').on(table.targetId, table.seq),
		index('moderator_actions_suspensions')
			.on(table.seq)
			.where(sql`action = 'suspend'`),
	],
)

export const reports = pgTable(
	'reports',
	{
		id: uuid().primaryKey().defaultRandom(),
		seq: integer().generatedAlwaysAsIdentity(),
		reporterId: uuid().references(() => users.id),
		targetType: text({ enum: TARGET_TYPES }).notNull(),
		targetId: uuid().notNull(),
		/** Whose content it is. Null for an official pack. */
		authorId: uuid().references(() => users.id),
		reason: text({ enum: REASONS }).notNull(),
		note: text(),
		/** What the server saw, on a report that it made itself. */
		fastPlays: jsonb().$type<FastPlays>(),
		/** The name or title, the description and the picture as reported. Kept while the report is open. */
		seenName: text(),
		seenText: text(),
		seenPictureKey: text(),
		status: text({ enum: ['open', 'actioned', 'dismissed'] })
			.notNull()
			.default('open'),
		actionId: uuid().references(() => moderatorActions.id),
		createdAt: moment().notNull(),
	},
	(table) => [
		uniqueIndex('reports_once')
			.on(table.targetType, table.targetId, table.reporterId)
			.where(sql`status = 'open'`),
		index('reports_queue')
			.on(table.seq)
			.where(sql`status = 'open'`),
		index('reports_reporter').on(table.reporterId),
		index('reports_picture')
			.on(table.seenPictureKey)
			.where(sql`seen_picture_key is not null`),
		index('reports_author').on(table.authorId),
	],
)
