import { sql } from 'drizzle-orm'
import { type Db, only, type Tx } from '#platform/database/db'
import { rankingState } from '#schema/rankings'

/** Makes the row at the first start, and gives the key that seals cursors on every process. */
export async function loadCursorKey(db: Db): Promise<Buffer> {
	await db.insert(rankingState).values({}).onConflictDoNothing()
	const { cursorKey } = only(await db.select().from(rankingState))
	return Buffer.from(cursorKey.replaceAll('-', ''), 'hex')
}

/**
 * Ends every process's cached pages at the commit. Call it for any change to who is listed or to
 * what a row shows of them, after locking the players and before `writeRatings`.
 */
export async function expireCachedPages(tx: Tx): Promise<void> {
	await tx.rows(sql`update ranking_state set epoch = epoch + 1`)
}
