import { loadProfile, type Profile, updateProfile } from '#features/accounts/profiles'
import { cardChanged, privacyChanged } from '#features/presence/events'
import { loadTraces } from '#features/presence/seen'
import { expireCachedPages } from '#features/rankings/shared-state'
import { writeRatings } from '#features/rankings/write-ratings'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { maySeeArcade, maySeeStatus } from '#visibility/rules'

/** Friends hear only of what they can see. Decided any later, that could depend on hidden acts. */
async function announcePrivacy(tx: Tx, former: Profile, profile: Profile): Promise<void> {
	const { playerId } = profile
	const flipped = (rule: typeof maySeeArcade): boolean =>
		rule(former, 'friend') !== rule(profile, 'friend')
	const { everSeen, atArcade } = await loadTraces(tx, playerId)
	if ((everSeen && flipped(maySeeStatus)) || (atArcade && flipped(maySeeArcade))) {
		tx.announce(privacyChanged({ playerId }))
	}
}

/** The one way to change a locked player's profile: friends and rankings follow. */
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
	await announcePrivacy(tx, former, profile)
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
		await writeRatings(tx, [playerId])
	}
}
