import { type SQL, sql } from 'drizzle-orm'

/**
 * The advisory lock that a pack's plays share and a recount takes alone. Unlike a shared row lock,
 * it writes nothing, and a stream of plays cannot keep the recount waiting for ever.
 */
export function packLock(packId: SQL): SQL {
	return sql`hashtextextended('pack ' || ${packId}, 0)`
}
