import { endSessionsOf } from '#features/accounts/sessions'
import { endGameSessionsOf } from '#features/game-sign-in/end-game-sessions'
import type { Tx } from '#platform/database/db'

/** Ends a locked player's sessions, sockets and play tokens. */
export async function endAllAccess(
	tx: Tx,
	playerId: string,
	keptSessionId?: string,
): Promise<void> {
	await endSessionsOf(tx, playerId, keptSessionId)
	await endGameSessionsOf(tx, playerId)
}
