import { FIELD_PROBLEMS } from '@rhythm/core/contract/field-problems'
import { isRegionOf } from '@rhythm/core/rules/places'
import { invalidInput, Refusal } from '#platform/refusal'
import { nextMoveAt, type Profile } from './profiles'

/** The changes that follow from a player's choice of country and region. */
export function withPlaceChosen(
	profile: Profile,
	chosen: Partial<Pick<Profile, 'country' | 'region'>>,
	now: Date,
): Partial<Profile> {
	const country = chosen.country ?? profile.country
	const region = chosen.region ?? (country === profile.country ? profile.region : '')
	if (country === profile.country && region === profile.region) return {}
	if (!isRegionOf(country, region)) throw invalidInput('region', FIELD_PROBLEMS.region_unknown)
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
	return { country, region, movedAt: now }
}
