import { withNameHidden } from '#features/accounts/hidden-names'
import { loadProfile, updateProfile } from '#features/accounts/profiles'
import { expireCachedPages } from '#features/rankings/shared-state'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { announceProfileChange } from './announce-profile-change'

/** Removes a locked player's avatar, and replaces their name until they choose another. */
export async function hidePlayer(tx: Tx, playerId: string): Promise<void> {
	const profile = await loadProfile(tx, playerId)
	await updateProfile(tx, playerId, { ...withNameHidden(profile), avatarKey: null })
	releaseFiles(tx, profile.avatarKey)
	await announceProfileChange(tx, profile)
	await expireCachedPages(tx)
}
