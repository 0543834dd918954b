import { markSessionsDeleted } from '#features/accounts/deleted-sessions'
import { createDeletedPlayer, eraseAccount } from '#features/accounts/erase'
import { lockCaller } from '#features/accounts/lock'
import { eraseGameSessions } from '#features/game-sign-in/end-game-sessions'
import { disownPacks } from '#features/library/pack-status'
import { eraseFromModeration } from '#features/moderation/reports'
import { anonymisePlays, moveBests } from '#features/plays/amend-plays'
import { expireCachedPages } from '#features/rankings/shared-state'
import { writeRatings } from '#features/rankings/write-ratings'
import { eraseSessionRanks } from '#features/results/session-ranks'
import { reviewEntrants } from '#features/tournaments/review-entrants'
import type { Platform } from '#platform/platform'
import { endAllAccess } from './end-all-access'
import { eraseSocialData } from './erase-social-data'

/** The player's plays and best scores stay, under a new id that is tied to nothing. */
export function deleteAccount({ transact, clock }: Platform, playerId: string): Promise<void> {
	return transact(async (tx) => {
		await lockCaller(tx, playerId)
		await markSessionsDeleted(tx, playerId, clock.now())
		await endAllAccess(tx, playerId)
		await eraseGameSessions(tx, playerId)
		await eraseFromModeration(tx, playerId)
		await disownPacks(tx, playerId)
		const anonymousId = await createDeletedPlayer(tx)
		await anonymisePlays(tx, playerId, anonymousId)
		await eraseSocialData(tx, playerId)
		await eraseSessionRanks(tx, playerId)
		await eraseAccount(tx, playerId)
		await expireCachedPages(tx)
		await moveBests(tx, anonymousId)
		await reviewEntrants(tx, [playerId])
		await writeRatings(tx, [playerId])
	})
}
