import { withNameHidden } from '#features/accounts/hidden-names'
import { loadProfile } from '#features/accounts/profiles'
import type { Tx } from '#platform/database/db'
import { changeProfile } from './change-profile'

/** Removes a locked player's avatar, and replaces their name until they choose another. */
export async function hidePlayer(tx: Tx, playerId: string): Promise<void> {
	const profile = await loadProfile(tx, playerId)
	await changeProfile(tx, profile, { ...withNameHidden(profile), avatarKey: null })
}
