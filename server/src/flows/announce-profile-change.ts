import { loadProfile, type Profile } from '#features/accounts/profiles'
import { cardChanged, privacyChanged } from '#features/presence/events'
import { loadTraces } from '#features/presence/seen'
import type { Tx } from '#platform/database/db'
import { maySeeArcade, maySeeStatus } from '#visibility/rules'

/**
 * Call after updating a locked player's profile, with what it was, so that friends hear only of what
 * they can see. Decided any later, that could depend on what the player did once hidden.
 */
export async function announceProfileChange(tx: Tx, former: Profile): Promise<void> {
	const { playerId } = former
	const profile = await loadProfile(tx, playerId)
	if (profile.displayName !== former.displayName || profile.avatarKey !== former.avatarKey) {
		tx.announce(cardChanged({ playerId }))
	}
	const flipped = (rule: typeof maySeeArcade): boolean =>
		rule(former, 'friend') !== rule(profile, 'friend')
	const { everSeen, atArcade } = await loadTraces(tx, playerId)
	if ((everSeen && flipped(maySeeStatus)) || (atArcade && flipped(maySeeArcade))) {
		tx.announce(privacyChanged({ playerId }))
	}
}
