import { ALERT_KINDS, type updateMe } from '@rhythm/core/contract/accounts'
import { FIELD_PROBLEMS } from '@rhythm/core/contract/field-problems'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { isRegionOf } from '@rhythm/core/rules/places'
import { withNameChosen } from '#features/accounts/hidden-names'
import { lockCaller } from '#features/accounts/lock'
import { loadMe, type ServedMe } from '#features/accounts/me'
import { loadProfile, updateProfile } from '#features/accounts/profiles'
import { expireCachedPages } from '#features/rankings/shared-state'
import type { Platform } from '#platform/platform'
import { invalidInput } from '#platform/refusal'
import { announceProfileChange } from './announce-profile-change'
import { movePlayer } from './move-player'

export function editProfile(
	{ transact, clock }: Platform,
	playerId: string,
	{ country, region, alerts, ...changes }: ParsedInput<typeof updateMe>['body'],
): Promise<ServedMe> {
	return transact(async (tx) => {
		await lockCaller(tx, playerId)
		const now = clock.now()
		const profile = await loadProfile(tx, playerId)

		const mutedAlerts = ALERT_KINDS.filter(
			(kind) => !(alerts?.[kind] ?? !profile.mutedAlerts.includes(kind)),
		)
		await updateProfile(tx, playerId, {
			...changes,
			...withNameChosen(profile, changes.displayName),
			mutedAlerts,
		})
		await announceProfileChange(tx, profile)
		if (changes.displayName ?? changes.profileVisibility) await expireCachedPages(tx)

		const newCountry = country ?? profile.country
		const place = {
			country: newCountry,
			region: region ?? (newCountry === profile.country ? profile.region : ''),
		}
		if (place.country !== profile.country || place.region !== profile.region) {
			if (!isRegionOf(place.country, place.region))
				throw invalidInput('region', FIELD_PROBLEMS.region_unknown)
			await movePlayer(tx, profile, place, now)
		}
		return loadMe(tx, playerId, now)
	})
}
