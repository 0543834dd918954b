import { nextMoveAt, type Profile, updateProfile } from '#features/accounts/profiles'
import { expireCachedPages } from '#features/rankings/shared-state'
import { writeRatings } from '#features/rankings/write-ratings'
import type { Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'

/** Moves a locked player to another country or region, on every board at once. */
export async function movePlayer(
	tx: Tx,
	profile: Profile,
	place: Pick<Profile, 'country' | 'region'>,
	now: Date,
): Promise<void> {
	const allowedAt = nextMoveAt(profile, now)
	if (allowedAt) {
		const day = allowedAt.toISOString().slice(0, 10)
		throw new Refusal(
			409,
			'moved_recently',
			`You can move once in 30 days: next on ${day}.`,
			'country',
		)
	}
	await updateProfile(tx, profile.playerId, { ...place, movedAt: now })
	await expireCachedPages(tx)
	await writeRatings(tx, [profile.playerId])
}
