import { and, desc, eq, ne, sql } from 'drizzle-orm'
import { spendAttempt } from '#platform/attempts'
import { after, DAY } from '#platform/clock'
import type { Db } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { Refusal, TooMany } from '#platform/refusal'
import { packs } from '#schema/library'

export const MAX_PENDING_PACKS = 10
export const MAX_MONTHLY_BYTES = 2_000_000_000
const MONTH = 30 * DAY
/** An edit can replace the zip only until the pack is published. */
const ZIP_SENT_AT =
	sql`coalesce(case when published_at is null then edited_at end, created_at)`.mapWith(
		packs.createdAt,
	)
export const UPLOADS = {
	name: 'pack-upload',
	max: 30,
	window: DAY,
	message: 'You have tried to share too many packs today.',
}

interface SentZip {
	bytes: number
	zipSentAt: Date
}

/** When enough of these zips are a month old for `newBytes` to fit. Undefined if all of them fit. */
function roomComesAt(newestFirst: SentZip[], newBytes: number): Date | undefined {
	let total = newBytes
	const lastToLapse = newestFirst.find(({ bytes }) => (total += bytes) > MAX_MONTHLY_BYTES)
	return lastToLapse && after(lastToLapse.zipSentAt, MONTH)
}

/**
 * `packId` is a pack that is being sent again, and `bytes` the size of a new zip. To be exact, call it
 * on a transaction that has locked the player.
 */
export async function requireRoomForPack(
	{ settings, clock }: Platform,
	db: Db,
	authorId: string,
	{ packId, bytes: newBytes }: { packId?: string; bytes?: number },
): Promise<void> {
	if (settings.FLOOD_LIMITS === 'off') return
	const others = await db
		.select({ status: packs.status, bytes: packs.archiveBytes, zipSentAt: ZIP_SENT_AT })
		.from(packs)
		.where(and(eq(packs.authorId, authorId), packId ? ne(packs.id, packId) : undefined))
		.orderBy(desc(ZIP_SENT_AT))
	if (others.filter(({ status }) => status === 'pending').length >= MAX_PENDING_PACKS) {
		const message = `${MAX_PENDING_PACKS} of your packs wait for review. Wait, or withdraw one.`
		throw new Refusal(429, 'pack_quota', message)
	}
	const roomAt = newBytes ? roomComesAt(others, newBytes) : undefined
	const wait = roomAt ? roomAt.getTime() - clock.now().getTime() : 0
	if (wait > 0) {
		const cause = `You may share ${MAX_MONTHLY_BYTES / 1e9} GB of packs in 30 days.`
		throw new TooMany('pack_quota', cause, wait)
	}
}

export async function countUpload(platform: Platform, authorId: string): Promise<void> {
	if (platform.settings.FLOOD_LIMITS !== 'off') await spendAttempt(platform, UPLOADS, authorId)
}

/** Comes before the body is read, so that nobody sends 200 MB only to be told to wait. */
export async function admitUpload(platform: Platform, authorId: string): Promise<void> {
	await requireRoomForPack(platform, platform.db, authorId, { bytes: 1 })
	await countUpload(platform, authorId)
}
