import { id, instant, type PageQuery } from '@rhythm/core/contract/fields'
import type {
	getPackReview,
	listMyPacks,
	listPendingPacks,
} from '@rhythm/core/contract/pack-sharing'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, only } from '#platform/database/db'
import { toCard } from '#queries/cards'
import { profiles } from '#schema/accounts'
import { packs, songs } from '#schema/library'
import { mayDecideOn } from '#visibility/moderators'
import { coverUrlOf } from '#visibility/pictures'
import { loadPackRow } from './pack-access'
import { AUTHOR_IS_SUSPENDED } from './review-pack'

type SharedPackHead = Omit<ServedAnswer<typeof getPackReview>, 'songs'>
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
	return rows.map(({ coverKey, author, rejectionReason, ...pack }) => ({
		...pack,
		rejectionReason: pack.status === 'rejected' ? rejectionReason : null,
		earlierRejection: pack.status === 'rejected' ? null : rejectionReason,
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

export async function pendingPacks(
	db: Db,
	moderatorId: string,
	query: PageQuery,
): Promise<ServedAnswer<typeof listPendingPacks>> {
	const theirs = mayDecideOn(moderatorId, sql`packs.author_id`)
	const waiting = sql`${packs.status} = 'pending' and ${theirs} and not ${AUTHOR_IS_SUSPENDED}`
	return { ...(await loadPage(db, waiting, query, asc)), total: await db.$count(packs, waiting) }
}

/** All but the songs of what a pack's author and the moderators see. The caller has checked who asks. */
export async function loadSharedPackHead(db: Db, packId: string): Promise<SharedPackHead> {
	const summary = only(await loadSummaries(db, eq(packs.id, packId)))
	const { skipped, guessedEncodings, publishedAt, archiveKey } = await loadPackRow(db, packId)
	return {
		...summary,
		skipped,
		guessedEncodings,
		wasPublished: publishedAt !== null,
		hasZip: archiveKey !== null,
	}
}
