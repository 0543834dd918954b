import { lockCaller } from '#features/accounts/lock'
import { liveSessionIds, type Session } from '#features/accounts/sessions'
import type { Tx } from '#platform/database/db'
import { unauthorized } from '#platform/refusal'

/** For a step that grants access: a session that was ended meanwhile must not complete it. */
export async function lockSession(tx: Tx, { playerId, sessionId }: Session): Promise<void> {
	await lockCaller(tx, playerId)
	if ((await liveSessionIds(tx, [sessionId])).size === 0) throw unauthorized()
}
