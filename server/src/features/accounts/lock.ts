import { sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { accountDeleted, unauthorized } from '#platform/refusal'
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

/** Locks callers, who may have been suspended or deleted since their tokens were checked. */
export async function lockCallers(tx: Tx, playerIds: readonly string[]): Promise<void> {
	const statuses = await lockPlayers(tx, playerIds)
	if (playerIds.some((id) => statuses.get(id) !== 'active')) throw unauthorized()
}

/** Locks the caller with the other players that their step concerns, and gives each one's status. */
export async function lockCaller(
	tx: Tx,
	playerId: string,
	...otherIds: (string | null)[]
): Promise<Map<string, AccountStatus>> {
	const statuses = await lockPlayers(tx, [playerId, ...otherIds.filter((id) => id !== null)])
	if (statuses.get(playerId) === 'deleted') throw accountDeleted()
	if (statuses.get(playerId) !== 'active') throw unauthorized()
	return statuses
}
