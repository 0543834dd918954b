import { ALERT_SWITCHES } from '@rhythm/core/contract/alerts'
import { ROLES, VISIBILITIES } from '@rhythm/core/contract/fields'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { moment, sortKey } from './columns'

/** A row outlives its account, emptied, so that plays and brackets still have an owner. */
export const users = pgTable(
	'users',
	{
		id: uuid().primaryKey().defaultRandom(),
		email: text().unique('users_email_unique'),
		emailConfirmed: boolean().notNull().default(false),
		passwordHash: text(),
		role: text({ enum: ROLES }).notNull().default('player'),
		status: text({ enum: ['active', 'suspended', 'deleted'] })
			.notNull()
			.default('active'),
		createdAt: moment().notNull(),
	},
	(table) => [
		index('users_moderators')
			.on(table.id)
			.where(sql`role = 'moderator'`),
		index('users_suspended')
			.on(table.id)
			.where(sql`status = 'suspended'`),
	],
)

export const profiles = pgTable(
	'profiles',
	{
		playerId: uuid()
			.primaryKey()
			.references(() => users.id),
		displayName: text().notNull(),
		/** The name through `foldText`: what must be unique. */
		nameKey: sortKey().notNull().unique('profiles_name_unique'),
		/** The name through `foldNameForSearch`. */
		searchKey: sortKey().notNull(),
		/**
		 * How the name looks, by `skeletonsOf`. Not unique, since look-alikes from before the check
		 * stay. A migration sets them to null to have the next start work out the name's keys again.
		 */
		skeleton: sortKey(),
		foldedSkeleton: sortKey(),
		/** True while `displayName` is a moderator's replacement for the last of `hiddenNames`. */
		nameHidden: boolean().notNull().default(false),
		hiddenNames: text().array().notNull().default([]),
		avatarKey: text(),
		country: text().notNull(),
		region: text().notNull(),
		movedAt: moment(),
		profileVisibility: text({ enum: VISIBILITIES }).notNull().default('everyone'),
		onlineVisibility: text({ enum: VISIBILITIES }).notNull().default('everyone'),
		appearOffline: boolean().notNull().default(false),
		shareArcade: boolean(),
		/** The player's choice to be on their country's and region's lists with a private profile. */
		listedLocally: boolean().notNull().default(false),
		mutedAlerts: text({ enum: ALERT_SWITCHES }).array().notNull().default([]),
	},
	(table) => [
		index('profiles_avatar')
			.on(table.avatarKey)
			.where(sql`avatar_key is not null`),
		// Holds all that a list shows of a player, so that a page's rows never visit the table.
		index('profiles_listed').on(
			table.playerId,
			table.displayName,
			table.avatarKey,
			table.country,
			table.region,
			table.profileVisibility,
		),
		index('profiles_skeleton').on(table.skeleton),
		index('profiles_folded_skeleton').on(table.foldedSkeleton),
		index('profiles_search').on(table.searchKey),
		index('profiles_search_within').using('gin', table.searchKey.op('gin_trgm_ops')),
	],
)

export const sessions = pgTable(
	'sessions',
	{
		id: uuid().primaryKey().defaultRandom(),
		tokenHash: text().notNull().unique('sessions_token_unique'),
		playerId: uuid()
			.notNull()
			.references(() => users.id),
		/** A session just opened by a one-time code may set a password without another. */
		openedByCode: boolean().notNull().default(false),
		/** This session set the present password, so it may be repeating that request. */
		setPassword: boolean().notNull().default(false),
		createdAt: moment().notNull(),
		/** Renewed at most once a day, and null during the first. */
		usedAt: moment(),
	},
	(table) => [
		index('sessions_player').on(table.playerId),
		index('sessions_used').on(sql`coalesce(used_at, created_at)`),
	],
)

/** Lets the retry of a sign-in whose answer was lost find the session that it opened. */
export const signInReceipts = pgTable('sign_in_receipts', {
	sessionId: uuid()
		.primaryKey()
		.references(() => sessions.id, { onDelete: 'cascade' }),
	requestHash: text().notNull().unique('sign_in_receipts_request_unique'),
	passwordCleared: boolean().notNull(),
	expiresAt: moment().notNull(),
})

/** The tokens of deleted accounts, tied to nothing, so that their phones can be told why. */
export const deletedSessions = pgTable('deleted_sessions', {
	tokenHash: text().primaryKey(),
	expiresAt: moment().notNull(),
})

export const oneTimeCodes = pgTable(
	'one_time_codes',
	{
		emailHash: text().notNull(),
		codeHash: text().notNull(),
		/** A `long` code is mailed to a flooded address. The operator passes an `issued` one on. */
		kind: text({ enum: ['mailed', 'long', 'issued'] })
			.notNull()
			.default('mailed'),
		/** A hash of the network that asked for it. */
		askedFrom: text(),
		/** A hash of the network of each wrong try. */
		triedFrom: text().array().notNull().default([]),
		expiresAt: moment().notNull(),
	},
	(table) => [primaryKey({ columns: [table.emailHash, table.codeHash] })],
)
