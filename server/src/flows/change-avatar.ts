import { lockCaller } from '#features/accounts/lock'
import { loadMe, type ServedMe } from '#features/accounts/me'
import { loadProfile, updateProfile } from '#features/accounts/profiles'
import { expireCachedPages } from '#features/rankings/shared-state'
import { releaseFiles } from '#platform/media/release'
import type { Platform } from '#platform/platform'
import { announceProfileChange } from './announce-profile-change'

export function changeAvatar(
	{ transact, clock }: Platform,
	playerId: string,
	avatarKey: string | null,
): Promise<ServedMe> {
	return transact(async (tx) => {
		await lockCaller(tx, playerId)
		const former = await loadProfile(tx, playerId)
		if (former.avatarKey !== avatarKey) {
			await updateProfile(tx, playerId, { avatarKey })
			releaseFiles(tx, former.avatarKey)
			await announceProfileChange(tx, former)
			await expireCachedPages(tx)
		}
		return loadMe(tx, playerId, clock.now())
	})
}
