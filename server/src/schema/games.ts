import { GAME_TYPES, LOCATION_TYPES } from '@rhythm/core/contract/fields'
import { CODE_STATUSES } from '@rhythm/core/contract/game-sign-in'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { arcades } from './arcades'
import { moment } from './columns'
import { charts } from './library'

export const devices = pgTable(
	'devices',
	{
		id: uuid().primaryKey().defaultRandom(),
		/** Null once revoked. */
		tokenHash: text().unique('devices_token_unique'),
		name: text().notNull(),
		model: text(),
		gameType: text({ enum: GAME_TYPES }).notNull(),
		locationType: text({ enum: LOCATION_TYPES }).notNull(),
		arcadeId: uuid().references(() => arcades.id, { onDelete: 'set null' }),
		lastHeardAt: moment(),
		createdAt: moment().notNull(),
	},
	(table) => [index('devices_arcade').on(table.arcadeId)],
)

export const signInCodes = pgTable('sign_in_codes', {
	code: text().primaryKey(),
	deviceId: uuid()
		.notNull()
		.references(() => devices.id),
	status: text({ enum: CODE_STATUSES }).notNull().default('pending'),
	/** Who approved or denied it. */
	playerId: uuid().references(() => users.id),
	expiresAt: moment().notNull(),
})

/** A player's sign-in to a game: what a play token stands for. It outlives its end, for late plays. */
export const gameSessions = pgTable(
	'game_sessions',
	{
		id: uuid().primaryKey(),
		/** Null once revoked. */
		tokenHash: text().unique('game_sessions_token_unique'),
		deviceId: uuid()
			.notNull()
			.references(() => devices.id),
		playerId: uuid()
			.notNull()
			.references(() => users.id),
		/** The song in progress. */
		chartId: uuid().references(() => charts.id),
		lastPlayId: uuid(),
		startedAt: moment().notNull(),
		lastHeardAt: moment().notNull(),
		/** False once friends have been told that the game went silent. */
		live: boolean().notNull().default(true),
		/** When it ends unless the player plays. */
		idleAt: moment().notNull(),
		/** Turns false some seconds after `idleAt` has passed, so always test both. */
		signedIn: boolean().notNull().default(true),
		/** When the player signed out, or the next one signed in. */
		endedAt: moment(),
	},
	(table) => [
		index('game_sessions_player').on(table.playerId),
		index('game_sessions_device').on(table.deviceId),
		uniqueIndex('game_sessions_one_player')
			.on(table.deviceId)
			.where(sql`signed_in`),
		index('game_sessions_idle')
			.on(table.idleAt)
			.where(sql`signed_in`),
		index('game_sessions_live')
			.on(table.lastHeardAt)
			.where(sql`live`),
	],
)
