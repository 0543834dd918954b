import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'

export async function requireArcade(db: Db, arcadeId: string): Promise<void> {
	const found = await db.rows(sql`select from arcades where id = ${arcadeId}`)
	if (found.length === 0) throw notFound('arcade')
}
