import type { Role } from '@rhythm/core/contract/fields'
import { and, eq, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { packs } from '#schema/library'

export type PackRow = typeof packs.$inferSelect

export interface Viewer {
	playerId: string
	role: Role
}

function found([pack]: PackRow[]): PackRow {
	if (!pack) throw notFound('pack')
	return pack
}

export async function loadPackRow(db: Db, packId: string): Promise<PackRow> {
	return found(await db.select().from(packs).where(eq(packs.id, packId)))
}

export async function lockPack(tx: Tx, packId: string): Promise<PackRow> {
	return found(await tx.select().from(packs).where(eq(packs.id, packId)).for('no key update'))
}

/** Others learn nothing of an unpublished pack, not even that it exists. */
function notYours(pack: PackRow): Refusal {
	return pack.status === 'published'
		? new Refusal(403, 'forbidden', 'This pack is not yours.')
		: notFound('pack')
}

function mayReview(pack: PackRow, { playerId, role }: Viewer): boolean {
	return pack.authorId === playerId || role === 'moderator'
}

export function requireReviewable(pack: PackRow, viewer: Viewer): void {
	if (!mayReview(pack, viewer)) throw notYours(pack)
}

export function requireNotHidden(pack: PackRow): void {
	if (pack.status === 'hidden')
		throw new Refusal(409, 'pack_hidden', 'A moderator hid this pack, so it cannot be changed.')
}

export function requireEditable(pack: PackRow, playerId: string): void {
	if (pack.authorId !== playerId) throw notYours(pack)
	requireNotHidden(pack)
}

/** A game has no `viewer`. Nobody gets a hidden pack's files. */
export function fileKeyFor(pack: PackRow, file: 'archive' | 'cover', viewer?: Viewer): string {
	const reviews = viewer && pack.status !== 'hidden' && mayReview(pack, viewer)
	if (pack.status !== 'published' && !reviews) throw notFound('pack')
	const key = pack[`${file}Key`]
	if (!key) throw notFound(file)
	return key
}

/** The pack that an earlier try of this upload made. */
export async function findShared(
	db: Db,
	packId: string | undefined,
	authorId: string,
): Promise<PackRow | undefined> {
	if (!packId) return undefined
	const [pack] = await db
		.select()
		.from(packs)
		.where(and(eq(packs.id, packId), eq(packs.authorId, authorId)))
	return pack
}

/** Lines up imports, so that two of one zip at once publish it once. */
export async function lockImports(tx: Tx): Promise<void> {
	await tx.rows(sql`select pg_advisory_xact_lock(hashtext('import of a pack'))`)
}

/** The official pack in the library that came from the same zip. */
export async function findImported(db: Db, sourceDigest: string): Promise<PackRow | undefined> {
	const [pack] = await db
		.select()
		.from(packs)
		.where(
			and(
				eq(packs.official, true),
				eq(packs.status, 'published'),
				eq(packs.sourceDigest, sourceDigest),
			),
		)
		.limit(1)
	return pack
}
