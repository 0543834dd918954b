import { sql } from 'drizzle-orm'
import { spendAttempt } from '#platform/attempts'
import { before, DAY } from '#platform/clock'
import { type Db, only } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'

export const MAX_PENDING_PACKS = 10
const MAX_MONTHLY_BYTES = 2_000_000_000
/** An edit can replace the zip only until the pack is published. */
const ZIP_SENT_AT = sql`coalesce(case when published_at is null then edited_at end, created_at)`
export const UPLOADS = {
	name: 'pack-upload',
	max: 30,
	window: DAY,
	message: 'You have tried to share too many packs today.',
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
	const { pending, bytes } = only(
		await db.rows<{ pending: number; bytes: number }>(sql`
			select count(*) filter (where status = 'pending')::int as pending,
				coalesce(sum(archive_bytes) filter (where ${ZIP_SENT_AT} > ${before(clock.now(), 30 * DAY)}), 0)::float8 as bytes
			from packs where author_id = ${authorId} and id is distinct from ${packId ?? null}`),
	)
	if (pending >= MAX_PENDING_PACKS) {
		const message = `${MAX_PENDING_PACKS} of your packs wait for review. Wait, or withdraw one.`
		throw new Refusal(429, 'pack_quota', message)
	}
	if (newBytes && bytes + newBytes > MAX_MONTHLY_BYTES) {
		const message = `You may share ${MAX_MONTHLY_BYTES / 1e9} GB of packs in 30 days.`
		throw new Refusal(429, 'pack_quota', message)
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
