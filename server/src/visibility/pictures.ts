import { basename } from 'node:path'
import { getPackCover } from '@rhythm/core/contract/pack-sharing'
import { pathOf } from '@rhythm/core/contract/route'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { mediaUrl } from '#platform/media-url'
import type { packs } from '#schema/library'

const PICTURE_KEY = /^(avatars|covers)\/\w+\.jpg$/

export type CoveredPack = Pick<typeof packs.$inferSelect, 'id' | 'status' | 'coverKey'>

/**
 * A picture's key cannot be guessed and is told only to those who may see it. It stops working with
 * the commit that replaces the picture or takes its pack out of the library.
 */
export async function isPictureServed(db: Db, key: string): Promise<boolean> {
	if (!PICTURE_KEY.test(key)) return false
	const rows = await db.rows(sql`
		select from profiles where avatar_key = ${key}
		union all select from packs where cover_key = ${key} and status = 'published'`)
	return rows.length > 0
}

/** An unpublished pack's cover is behind a route that asks who wants it. */
export function coverUrlOf({ id, status, coverKey }: CoveredPack): string | null {
	if (status === 'published') return mediaUrl(coverKey)
	if (status === 'hidden' || !coverKey) return null
	// The route ignores the name, which only tells a client that the picture has changed.
	return `${pathOf(getPackCover, { id })}?name=${basename(coverKey)}`
}
