import { playerRemoved } from '#features/activity/events'
import { eraseChats } from '#features/chat/membership'
import { eraseBlocks } from '#features/friends/blocks'
import { eraseFriendships } from '#features/friends/friendships'
import { cardChanged } from '#features/presence/events'
import { erasePresence } from '#features/presence/seen'
import { eraseAlerts } from '#notifications/stored-alerts'
import type { Tx } from '#platform/database/db'

/** For a locked player whose account is being deleted. Push tokens go with their sessions. */
export async function eraseSocialData(tx: Tx, playerId: string): Promise<void> {
	await eraseFriendships(tx, playerId)
	await eraseBlocks(tx, playerId)
	await eraseChats(tx, playerId)
	await erasePresence(tx, playerId)
	await eraseAlerts(tx, playerId)
	tx.announce(cardChanged({ playerId }))
	tx.announce(playerRemoved({ playerId }))
}
