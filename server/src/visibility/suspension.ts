import { type SQL, sql } from 'drizzle-orm'

/** Asks an index of the few suspended players, which is cheaper for many rows than each one's account. */
export function isSuspended(player: SQL): SQL {
	return sql`exists (select from users barred where barred.id = ${player} and barred.status = 'suspended')`
}
