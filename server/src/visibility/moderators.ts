import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { Refusal } from '#platform/refusal'

/**
 * A moderator's own packs, and the reports about them, go to the others. The only moderator gets
 * them after all, or they would wait for ever. A suspended colleague still counts, so that
 * suspending the others gains nothing.
 */
export function mayDecideOn(moderatorId: string, author: SQL): SQL {
	return sql`(${author} is distinct from ${moderatorId}::uuid or not exists (
		select from users colleague where colleague.role = 'moderator' and colleague.id <> ${moderatorId}))`
}

export async function requireMayDecide(
	db: Db,
	moderatorId: string,
	authorId: string | null,
): Promise<void> {
	const allowed = await db.rows(sql`select where ${mayDecideOn(moderatorId, sql`${authorId}`)}`)
	if (allowed.length === 0)
		throw new Refusal(403, 'own_case', 'This concerns you, so another moderator must decide.')
}
