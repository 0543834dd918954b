import { setImmediate } from 'node:timers/promises'
import { type SQL, sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { Db } from './db'

export const SWEPT_AT_ONCE = 1000

/** A condition that picks one batch of the rows, passing over those that someone is using. */
export function batchOf(table: PgTable, condition: SQL): SQL {
	return sql`ctid = any(array(
		select ctid from ${table} where ${condition} limit ${SWEPT_AT_ONCE} for update skip locked))`
}

/** Deletes a batch at a time, so that a backlog holds no lock for long and stalls no request. */
export async function sweepRows(db: Db, table: PgTable, condition: SQL): Promise<void> {
	const sweep = sql`delete from ${table} where ${batchOf(table, condition)} returning 1`
	while ((await db.rows(sweep)).length === SWEPT_AT_ONCE) await setImmediate()
}
