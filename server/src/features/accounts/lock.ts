import { sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { unauthorized } from '#platform/refusal'
import type { users } from '#schema/accounts'

export type AccountStatus = typeof users.$inferSelect.status

/** A flow locks its players first, all at once and in id order, so that no two deadlock. */
export async function lockPlayers(
	tx: Tx,
	ids: readonly string[],
): Promise<Map<string, AccountStatus>> {
	const rows = await tx.rows<{ id: string; status: AccountStatus }>(
		sql`select id, status from users where id = any(${idList(ids)}) order by id for no key update`,
	)
	return new Map(rows.map(({ id, status }) => [id, status]))
}

/** Locks the caller, who may have been suspended or deleted since their token was checked. */
export async function lockCaller(tx: Tx, playerId: string): Promise<void> {
	if ((await lockPlayers(tx, [playerId])).get(playerId) !== 'active') throw unauthorized()
}
