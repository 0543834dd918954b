import { isDeepStrictEqual } from 'node:util'
import { loadProfile, type Profile } from '#features/accounts/profiles'
import { cardChanged, privacyChanged } from '#features/presence/events'
import type { Tx } from '#platform/database/db'
import type { StatusPrivacy } from '#visibility/rules'

function privacyOf(profile: Profile): StatusPrivacy {
	const { profileVisibility, onlineVisibility, appearOffline, shareArcade } = profile
	return { profileVisibility, onlineVisibility, appearOffline, shareArcade }
}

/** Call after updating a profile, with what it was, so that friends hear only of real changes. */
export async function announceProfileChange(tx: Tx, former: Profile): Promise<void> {
	const { playerId } = former
	const profile = await loadProfile(tx, playerId)
	if (profile.displayName !== former.displayName || profile.avatarKey !== former.avatarKey) {
		tx.announce(cardChanged({ playerId }))
	}
	const was = privacyOf(former)
	if (!isDeepStrictEqual(was, privacyOf(profile))) tx.announce(privacyChanged({ playerId, was }))
}
