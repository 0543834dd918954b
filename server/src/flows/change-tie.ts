import { type AccountStatus, lockPlayers } from '#features/accounts/lock'
import type { Pair } from '#features/friends/friendships'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { invalidInput, unauthorized } from '#platform/refusal'

/** Locks both players, so that crossing requests, blocks and deletions take turns. */
export function changeTie<Result>(
	{ transact }: Platform,
	{ playerId }: { playerId: string },
	otherId: string,
	change: (tx: Tx, pair: Pair, other: AccountStatus) => Promise<Result>,
): Promise<Result> {
	if (otherId === playerId) throw invalidInput('playerId', 'This is you. Choose another player.')
	return transact(async (tx) => {
		const statuses = await lockPlayers(tx, [playerId, otherId])
		if (statuses.get(playerId) !== 'active') throw unauthorized()
		return change(tx, { playerId, otherId }, statuses.get(otherId) ?? 'deleted')
	})
}
