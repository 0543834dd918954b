import { sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'

/*
 * One advisory lock keeps a change to what charts are worth apart from all that counts plays or
 * hands them on. Unlike a shared row lock it writes nothing, and a stream of plays cannot keep the
 * change waiting for ever. Take it after the players and the pack, and before the ranking's epoch.
 */
const COUNTING_LOCK = sql.raw(`hashtext('counting of plays')`)

/** Until the commit, no chart changes its worth and nobody is queued for a recount. */
export async function holdChartsSteady(tx: Tx): Promise<void> {
	await tx.rows(sql`select pg_advisory_xact_lock_shared(${COUNTING_LOCK})`)
}

/** Waits for the plays, recounts and deletions under way, and holds back new ones until the commit. */
export async function holdBackPlays(tx: Tx): Promise<void> {
	await tx.rows(sql`select pg_advisory_xact_lock(${COUNTING_LOCK})`)
}
