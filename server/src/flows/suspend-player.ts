import { lockPlayers } from '#features/accounts/lock'
import { updateUser } from '#features/accounts/users'
import { playerRemoved } from '#features/activity/events'
import { setBestsListed } from '#features/plays/amend-plays'
import { cardChanged } from '#features/presence/events'
import { expireCachedPages } from '#features/rankings/shared-state'
import { writeRatings } from '#features/rankings/write-ratings'
import { reviewEntrants } from '#features/tournaments/review-entrants'
import type { Tx } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { endAllAccess } from './end-all-access'

async function setStatus(tx: Tx, playerId: string, status: 'active' | 'suspended'): Promise<void> {
	const current = (await lockPlayers(tx, [playerId])).get(playerId)
	if (!current || current === 'deleted') throw notFound('player')
	if (current === status) return
	await updateUser(tx, playerId, { status })
	if (status === 'suspended') await endAllAccess(tx, playerId)
	await expireCachedPages(tx)
	await setBestsListed(tx, playerId, status === 'active')
	await reviewEntrants(tx, [playerId])
	await writeRatings(tx, [playerId])
	tx.announce(cardChanged({ playerId }))
	if (status === 'suspended') tx.announce(playerRemoved({ playerId }))
}

/** Signs the player out everywhere, and takes them off rankings and leaderboards. */
export function suspendPlayer(tx: Tx, playerId: string): Promise<void> {
	return setStatus(tx, playerId, 'suspended')
}

export function liftSuspension(tx: Tx, playerId: string): Promise<void> {
	return setStatus(tx, playerId, 'active')
}
