import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'

const PICTURE_KEY = /^(avatars|covers)\/\w+\.jpg$/

/**
 * A picture's key cannot be guessed and is told only to those who may see it. It stops working with
 * the commit that replaces the picture or hides its pack.
 */
export async function isPictureServed(db: Db, key: string): Promise<boolean> {
	if (!PICTURE_KEY.test(key)) return false
	const rows = await db.rows(sql`
		select from profiles where avatar_key = ${key}
		union all select from packs where cover_key = ${key} and status <> 'hidden'`)
	return rows.length > 0
}
