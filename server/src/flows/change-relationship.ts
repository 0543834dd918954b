import { type AccountStatus, lockCaller } from '#features/accounts/lock'
import { withdrawAcrossBlock } from '#features/activity/withdrawals'
import { addBlock, isBlockedEitherWay } from '#features/friends/blocks'
import type { Pair } from '#features/friends/friendships'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { invalidInput } from '#platform/refusal'

/** Locks both players, so that crossing requests, blocks and deletions take turns. */
export function changeRelationship<Result>(
	{ transact }: Platform,
	{ playerId }: { playerId: string },
	otherId: string,
	change: (tx: Tx, pair: Pair, other: AccountStatus) => Promise<Result>,
): Promise<Result> {
	if (otherId === playerId) throw invalidInput('playerId', 'This is you. Choose another player.')
	return transact(async (tx) => {
		const statuses = await lockCaller(tx, playerId, otherId)
		return change(tx, { playerId, otherId }, statuses.get(otherId) ?? 'deleted')
	})
}

export async function block(
	tx: Tx,
	pair: Pair,
	limits: { now: Date; maxBlocks: number },
): Promise<void> {
	const wasBlocked = await isBlockedEitherWay(tx, pair)
	await addBlock(tx, pair, limits)
	if (!wasBlocked) await withdrawAcrossBlock(tx, pair.playerId, pair.otherId)
}
