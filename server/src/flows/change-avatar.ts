import { lockCaller } from '#features/accounts/lock'
import { loadMe, type ServedMe } from '#features/accounts/me'
import { loadProfile } from '#features/accounts/profiles'
import type { Platform } from '#platform/platform'
import { changeProfile } from './change-profile'

export function changeAvatar(
	{ transact, clock }: Platform,
	playerId: string,
	avatarKey: string | null,
): Promise<ServedMe> {
	return transact(async (tx) => {
		await lockCaller(tx, playerId)
		await changeProfile(tx, await loadProfile(tx, playerId), { avatarKey })
		return loadMe(tx, playerId, clock.now())
	})
}
