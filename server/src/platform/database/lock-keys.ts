import { sql } from 'drizzle-orm'
import type { Tx } from './db'

/** Locks things that have no row, until the transaction ends. One order for all avoids deadlock. */
export async function lockKeys(tx: Tx, keys: readonly string[]): Promise<void> {
	for (const key of [...keys].sort()) {
		await tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
	}
}
