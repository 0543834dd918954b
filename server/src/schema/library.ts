import { GAME_TYPES } from '@rhythm/core/contract/fields'
import { PACK_STATUSES } from '@rhythm/core/contract/library'
import type { GuessedEncoding, SkippedSong } from '@rhythm/core/contract/pack-sharing'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core'
import { sessions, users } from './accounts'
import { moment, sortKey } from './columns'

/**
 * Each character of a search key, and each pair of neighbours. Unlike trigrams, these serve a search
 * for one kanji or two letters, in any locale. The replacement turns `abc` into `a ab bc c`.
 */
export const SEARCH_GRAMS = sql.raw(
	String.raw`(string_to_array(search_key, null) || string_to_array(regexp_replace(search_key, '(.)', '\1 \1', 'g'), ' '))`,
)

export const packs = pgTable(
	'packs',
	{
		id: uuid().primaryKey().defaultRandom(),
		title: text().notNull(),
		/** The title through `foldForSearch`. */
		searchKey: sortKey().notNull(),
		description: text().notNull().default(''),
		coverKey: text(),
		archiveKey: text(),
		/** Of its zip, so that the same zip sent again changes nothing. */
		sourceDigest: text(),
		archiveBytes: integer().notNull().default(0),
		authorId: uuid().references(() => users.id),
		official: boolean().notNull(),
		status: text({ enum: PACK_STATUSES }).notNull(),
		/** Rises with each edit, so that a moderator decides only on what they saw. */
		version: integer().notNull().default(1),
		/** The latest, kept until the pack is published so that its next reviewer sees it. */
		rejectionReason: text(),
		/** A draft only holds songs while they are stored or swept. See `features/library/drafts.ts`. */
		isDraft: boolean().notNull().default(false),
		skipped: jsonb().$type<SkippedSong[]>().notNull().default([]),
		guessedEncodings: jsonb().$type<GuessedEncoding[]>().notNull().default([]),
		/** When it was first published; null if it never was. */
		publishedAt: moment(),
		/** While its charts are being settled after a change to the pack, how many are done. */
		settledCharts: integer(),
		/** True for a pack stored by a release that took less from its zip. */
		needsReading: boolean().notNull().default(false),
		editedAt: moment(),
		createdAt: moment().notNull(),
	},
	(table) => [
		index('packs_published')
			.on(table.publishedAt, table.id)
			.where(sql`status = 'published'`),
		index('packs_source')
			.on(table.official, table.publishedAt, table.id)
			.where(sql`status = 'published'`),
		index('packs_pending')
			.on(sql`coalesce(edited_at, created_at)`, table.id)
			.where(sql`status = 'pending'`),
		index('packs_unsettled')
			.on(table.id)
			.where(sql`settled_charts is not null`),
		index('packs_to_read')
			.on(table.publishedAt)
			.where(sql`needs_reading`),
		index('packs_drafts')
			.on(table.createdAt)
			.where(sql`is_draft`),
		index('packs_author').on(table.authorId),
		index('packs_cover').on(table.coverKey),
		index('packs_archive').on(table.archiveKey),
		index('packs_search').using('gin', SEARCH_GRAMS),
	],
)

export const songs = pgTable(
	'songs',
	{
		id: uuid().primaryKey().defaultRandom(),
		packId: uuid()
			.notNull()
			.references(() => packs.id),
		position: integer().notNull(),
		title: text().notNull(),
		subtitle: text().notNull().default(''),
		artist: text().notNull(),
		/** The title, subtitle and artist and their transliterations, a line each, through `foldForSearch`. */
		searchKey: sortKey().notNull(),
		lengthSec: integer().notNull(),
		bpmMin: integer().notNull(),
		bpmMax: integer().notNull(),
	},
	(table) => [index('songs_pack').on(table.packId, table.position)],
)

/**
 * A copy of each song's search key, to carry its index. With that index on `songs`, handing a draft's
 * songs to their pack would build all their entries again, which takes seconds for a large pack.
 */
export const songSearchKeys = pgTable(
	'song_search_keys',
	{
		songId: uuid()
			.primaryKey()
			.references(() => songs.id, { onDelete: 'cascade' }),
		searchKey: sortKey().notNull(),
	},
	// A short list of pending entries is quick to merge, whichever insert has to do it.
	() => [
		index('song_search_grams').using('gin', SEARCH_GRAMS).with({ gin_pending_list_limit: 512 }),
	],
)

/** One pack's copy of a chart. `features/library/chart-copies.ts` joins the copies into charts. */
export const charts = pgTable(
	'charts',
	{
		id: uuid().primaryKey().defaultRandom(),
		songId: uuid()
			.notNull()
			.references(() => songs.id),
		position: integer().notNull(),
		gameType: text({ enum: GAME_TYPES }).notNull(),
		/** The chart's, so the same on all its copies that have been published. */
		difficulty: smallint().notNull(),
		/** What this copy's pack gave as the difficulty. Null while that is `difficulty`. */
		meter: smallint(),
		/** A moderator's, which overrules every meter. */
		correction: smallint(),
		/** Set on every copy of a chart that has more than one. */
		firstCopyId: uuid(),
		/** The id under which the chart's plays and best scores are stored. */
		countsAs: uuid()
			.notNull()
			.generatedAlwaysAs(sql`coalesce(first_copy_id, id)`),
		/** True while the chart has no live copy, and so its plays do not count. */
		dormant: boolean().notNull().default(false),
		noteCount: integer().notNull(),
		/** These three come from the chart file, and a catalogue may leave them out. */
		hash: text(),
		style: text(),
		name: text(),
		/** Tells it from a sibling of the same style, name and meter. */
		variant: text(),
		/** The chart's own range where its file gives it one, else its song's. */
		bpmMin: integer().notNull(),
		bpmMax: integer().notNull(),
		/** The chart file's meter, where it was out of range. */
		clampedFrom: integer(),
		/** Copies of the song's and the pack's values, which never change, so that the finder filters in one index. */
		songLength: integer().notNull(),
		packOfficial: boolean().notNull().default(true),
	},
	(table) => [
		index('charts_song').on(table.songId, table.position),
		index('charts_hash')
			.on(table.hash)
			.where(sql`hash is not null`),
		index('charts_twins')
			.on(table.firstCopyId)
			.where(sql`first_copy_id is not null`),
		index('charts_dormant')
			.on(table.id)
			.where(sql`dormant`),
		index('charts_difficulty').on(
			table.difficulty,
			table.id,
			table.songLength,
			table.bpmMin,
			table.bpmMax,
			table.gameType,
		),
		index('charts_source').on(
			table.packOfficial,
			table.difficulty,
			table.id,
			table.songLength,
			table.bpmMin,
			table.bpmMax,
			table.gameType,
		),
		index('charts_length').on(table.songLength, table.bpmMin, table.bpmMax),
		index('charts_bpm_min').on(table.bpmMin),
		index('charts_bpm_max').on(table.bpmMax),
	],
)

export const downloadLinks = pgTable(
	'download_links',
	{
		tokenHash: text().primaryKey(),
		packId: uuid()
			.notNull()
			.references(() => packs.id),
		sessionId: uuid()
			.notNull()
			.references(() => sessions.id, { onDelete: 'cascade' }),
		expiresAt: moment().notNull(),
	},
	(table) => [index('download_links_session').on(table.sessionId)],
)
