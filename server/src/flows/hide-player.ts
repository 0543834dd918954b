import { withNameHidden } from '#features/accounts/hidden-names'
import { loadProfile } from '#features/accounts/profiles'
import type { Tx } from '#platform/database/db'
import { changeProfile } from './change-profile'

/** Removes a locked player's avatar, and replaces their name until they choose another. */
export async function hidePlayer(tx: Tx, playerId: string): Promise<void> {
	const profile = await loadProfile(tx, playerId)
	await changeProfile(tx, profile, { ...withNameHidden(profile), avatarKey: null })
}

/** Keeps a locked player from going back to names that were reported before they changed them. */
export async function barNames(tx: Tx, playerId: string, names: string[]): Promise<void> {
	const profile = await loadProfile(tx, playerId)
	const unbarred = new Set(names.filter((name) => !profile.hiddenNames.includes(name)))
	unbarred.delete(profile.displayName)
	await changeProfile(tx, profile, { hiddenNames: [...unbarred, ...profile.hiddenNames] })
}
