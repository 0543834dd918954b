import { accountChanged } from '#features/accounts/events'
import { lockPlayers } from '#features/accounts/lock'
import { forgetLastPlay } from '#features/game-sign-in/game-activity'
import { markPackHidden } from '#features/library/pack-status'
import { markPlayHidden, ownerOfPlay } from '#features/plays/amend-plays'
import { claimRecounts, pendingRecountIds, recountPlays } from '#features/plays/recount'
import { expireCachedPages } from '#features/rankings/shared-state'
import { writeRatings } from '#features/rankings/write-ratings'
import { reviewEntrants } from '#features/tournaments/review-entrants'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { settlePack } from './settle-charts'

async function recount(tx: Tx, playerIds: string[]): Promise<void> {
	await expireCachedPages(tx)
	await recountPlays(tx, playerIds)
	await reviewEntrants(tx, playerIds)
	await writeRatings(tx, playerIds)
	for (const playerId of playerIds) tx.announce(accountChanged({ playerId }))
}

/** Stops a play from counting. To suspend its player too, suspend first. */
export async function hidePlay(tx: Tx, playId: string): Promise<void> {
	await lockPlayers(tx, [await ownerOfPlay(tx, playId)])
	await markPlayHidden(tx, playId)
	await forgetLastPlay(tx, playId)
	// The owner is read again: if their account was deleted meanwhile, the play has a new, anonymous one.
	const playerIds = [await ownerOfPlay(tx, playId)]
	await lockPlayers(tx, playerIds)
	await recount(tx, playerIds)
}

/** Hides a pack at once. Jobs then recount the players of its charts. To suspend too, hide first. */
export async function hidePack(tx: Tx, packId: string): Promise<void> {
	await markPackHidden(tx, packId)
	await settlePack(tx, packId)
}

/** Each batch leaves the queue in the transaction that recounts it, so a restart loses nothing. */
export async function runRecounts({ db, transact }: Platform, stopped: AbortSignal): Promise<void> {
	while (!stopped.aborted) {
		const waiting = await pendingRecountIds(db)
		if (waiting.length === 0) return
		await transact(async (tx) => {
			await lockPlayers(tx, waiting)
			await recount(tx, await claimRecounts(tx, waiting))
		})
		// The embedded database never yields to the event loop by itself.
		await new Promise(setImmediate)
	}
}
