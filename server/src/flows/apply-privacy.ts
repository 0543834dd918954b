import { loadProfile, type Profile } from '#features/accounts/profiles'
import { audienceNarrowed } from '#features/activity/events'
import { applyPrivacyToStatus } from '#features/presence/hiding'
import type { Tx } from '#platform/database/db'
import { audienceFor } from '#visibility/activity'

/** Brings a locked player's status, and the feeds that are open, in line with their new settings. */
export async function applyPrivacy(tx: Tx, former: Profile, now: Date): Promise<void> {
	const { playerId } = former
	const current = await loadProfile(tx, playerId)
	await applyPrivacyToStatus(tx, playerId, { former, current }, now)
	const formerAudience = audienceFor(former)
	if (audienceFor(current) < formerAudience)
		tx.announce(audienceNarrowed({ playerId, formerAudience }))
}
