import { id, instant, type PageQuery } from '@rhythm/core/contract/fields'
import type { getPackReview, listMyPacks } from '@rhythm/core/contract/pack-sharing'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, only } from '#platform/database/db'
import { toCard } from '#queries/cards'
import { profiles } from '#schema/accounts'
import { charts, packs, songs } from '#schema/library'
import { mayDecideOn } from '#visibility/moderators'
import { coverUrlOf } from '#visibility/pictures'

export type SharedPack = ServedAnswer<typeof getPackReview>
type Page = ServedAnswer<typeof listMyPacks>

const SUBMITTED_AT = sql`coalesce(${packs.editedAt}, ${packs.createdAt})`
const position = z.tuple([instant, id])

async function loadSummaries(
	db: Db,
	where: SQL | undefined,
	limit = 1,
	order = asc,
): Promise<Page['rows']> {
	const { playerId, displayName, avatarKey } = profiles
	const { id, title, description, status, official, version, rejectionReason, coverKey } = packs
	const rows = await db
		.select({
			...{ id, title, description, status, official, version, rejectionReason, coverKey },
			author: { playerId, displayName, avatarKey },
			submittedAt: sql`${SUBMITTED_AT}`.mapWith(packs.createdAt),
			songCount: db.$count(songs, eq(songs.packId, packs.id)),
		})
		.from(packs)
		.leftJoin(profiles, eq(profiles.playerId, packs.authorId))
		.where(where)
		.orderBy(order(SUBMITTED_AT), order(packs.id))
		.limit(limit)
	return rows.map(({ coverKey, author, ...pack }) => ({
		...pack,
		coverUrl: coverUrlOf({ ...pack, coverKey }),
		author: author && toCard(author),
	}))
}

async function loadPage(
	db: Db,
	where: SQL,
	{ cursor, limit }: PageQuery,
	order: typeof asc,
): Promise<Page> {
	const start = decodeCursor(position, cursor)
	const beyond = order === asc ? sql`>` : sql`<`
	const rest = start && sql`(${SUBMITTED_AT}, ${packs.id}) ${beyond} (${start[0]}, ${start[1]})`
	const rows = await loadSummaries(db, and(where, rest), limit + 1, order)
	return toPage(rows, limit, (pack) => [pack.submittedAt, pack.id])
}

export function packsOf(db: Db, authorId: string, query: PageQuery): Promise<Page> {
	return loadPage(db, eq(packs.authorId, authorId), query, desc)
}

export function pendingPacks(db: Db, moderatorId: string, query: PageQuery): Promise<Page> {
	const theirs = mayDecideOn(moderatorId, sql`packs.author_id`)
	return loadPage(db, sql`${packs.status} = 'pending' and ${theirs}`, query, asc)
}

/** A pack with all that its author and the moderators see. The caller has checked who asks. */
export async function loadSharedPack(db: Db, packId: string): Promise<SharedPack> {
	const isIt = eq(packs.id, packId)
	const summary = only(await loadSummaries(db, isIt))
	const { skipped } = only(await db.select({ skipped: packs.skipped }).from(packs).where(isIt))
	const packSongs = await db.rows<SharedPack['songs'][number]>(sql`
		select songs.id, title, subtitle, artist, length_sec as "lengthSec",
			songs.bpm_min as "bpmMin", songs.bpm_max as "bpmMax",
			json_agg(json_build_object(
				'id', charts.id, 'gameType', game_type, 'difficulty', difficulty, 'noteCount', note_count,
				'hash', hash, 'style', style, 'name', name, 'variant', variant, 'clampedFrom', clamped_from,
				'notesPerSecond', round(note_count::numeric / greatest(length_sec, 1), 2)
			) order by charts.position) as charts
		from ${songs} join ${charts} on song_id = songs.id
		where pack_id = ${packId} group by songs.id order by songs.position`)
	return { ...summary, songs: packSongs, skipped }
}
