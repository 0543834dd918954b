import { randomUUID } from 'node:crypto'
import type { RaisedAlert } from '@rhythm/core/contract/alerts'
import type { Tx } from '#platform/database/db'
import { defineEvent } from '#platform/event-bus'
import { keepAllowed } from './allowed'
import { type Notice, policyOf } from './policies'
import { keepWithinRates } from './stored-alerts'

/** An alert is due. Each process sends it to the recipient's sockets that it holds. */
export const alertRaised = defineEvent<RaisedAlert & { recipientId: string }>('alert-raised')

/**
 * The one way to alert a player. It drops each notice that its recipient has muted, may not see or
 * has had too recently, and raises the rest when the transaction commits.
 */
export async function notify(tx: Tx, notices: readonly Notice[], now: Date): Promise<void> {
	const allowed = await keepAllowed(
		tx,
		notices.map((notice) => ({ id: randomUUID(), notice })),
	)
	for (const { id, notice, alert } of await keepWithinRates(tx, allowed, now)) {
		// A push vendor would be handed the alert here, with the recipient's `push_tokens`.
		const { recipientId } = notice
		tx.announce(
			alertRaised({ recipientId, alert, id: policyOf(notice).waits ? id : undefined }),
		)
	}
}
