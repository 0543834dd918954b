import type { updateMe } from '@rhythm/core/contract/accounts'
import { ALERT_SWITCHES } from '@rhythm/core/contract/alerts'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { withNameChosen } from '#features/accounts/hidden-names'
import { lockCaller } from '#features/accounts/lock'
import { loadMe, type ServedMe } from '#features/accounts/me'
import { withPlaceChosen } from '#features/accounts/moves'
import { loadProfile } from '#features/accounts/profiles'
import type { Platform } from '#platform/platform'
import { applyPrivacy } from './apply-privacy'
import { changeProfile } from './change-profile'

export function editProfile(
	{ transact, clock }: Platform,
	playerId: string,
	{ country, region, alerts, ...changes }: ParsedInput<typeof updateMe>['body'],
): Promise<ServedMe> {
	return transact(async (tx) => {
		await lockCaller(tx, playerId)
		const now = clock.now()
		const profile = await loadProfile(tx, playerId)

		const mutedAlerts = ALERT_SWITCHES.filter(
			(kind) => !(alerts?.[kind] ?? !profile.mutedAlerts.includes(kind)),
		)
		await changeProfile(tx, profile, {
			...changes,
			...(await withNameChosen(tx, profile, changes.displayName)),
			...withPlaceChosen(profile, { country, region }, now),
			mutedAlerts,
		})
		await applyPrivacy(tx, profile, now)
		return loadMe(tx, playerId, now)
	})
}
