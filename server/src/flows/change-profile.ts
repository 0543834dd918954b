import { loadProfile, type Profile, updateProfile } from '#features/accounts/profiles'
import { moveBests } from '#features/plays/amend-plays'
import { cardChanged } from '#features/presence/events'
import { expireCachedPages } from '#features/rankings/shared-state'
import { writeRatings } from '#features/rankings/write-ratings'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'

/** Changes a locked player's profile, and friends and rankings follow. After a change of privacy, also
 * call `applyPrivacy`. */
export async function changeProfile(
	tx: Tx,
	former: Profile,
	changes: Partial<Profile>,
): Promise<void> {
	const { playerId } = former
	await updateProfile(tx, playerId, changes)
	const profile = await loadProfile(tx, playerId)
	const changed = (...fields: (keyof Profile)[]): boolean =>
		fields.some((field) => profile[field] !== former[field])

	if (changed('avatarKey')) releaseFiles(tx, former.avatarKey)
	if (changed('displayName', 'avatarKey')) tx.announce(cardChanged({ playerId }))
	if (
		changed(
			'displayName',
			'avatarKey',
			'profileVisibility',
			'listedLocally',
			'country',
			'region',
		)
	) {
		await expireCachedPages(tx)
		await moveBests(tx, playerId)
		await writeRatings(tx, [playerId])
	}
}
