import { type SQL, sql } from 'drizzle-orm'

/**
 * The advisory lock that a pack's plays share and a recount takes alone. Unlike a shared row lock,
 * it writes nothing, and a stream of plays cannot keep the recount waiting for ever.
 */
export function packLock(packId: SQL): SQL {
	return sql`hashtextextended('pack ' || ${packId}, 0)`
}

/**
 * The advisory lock that deletions share and the queueing of a recount takes alone. Otherwise the
 * queue could name a player whose plays were just then being handed to another id.
 */
export const OWNERS_LOCK = sql.raw(`hashtext('owners of plays')`)
