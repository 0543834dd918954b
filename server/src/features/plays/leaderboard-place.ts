import { FIELD_PROBLEMS } from '@rhythm/core/contract/field-problems'
import type { ScopeQuery } from '@rhythm/core/contract/scope'
import { isRegionOf, regionsOf } from '@rhythm/core/rules/places'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { invalidInput, unauthorized } from '#platform/refusal'
import { mayBeOnLocalLists } from '#visibility/local-lists'
import type { Place } from './score-counts'

interface Home extends Required<Place> {
	isListed: boolean
}

/** A region's code names its country, and a country without regions is its own only region. */
function placeAskedFor(query: ScopeQuery, home: Home): Place {
	if (query.scope === 'country') return { country: query.country ?? home.country }
	const country = query.country ?? (query.region ? query.region.slice(0, 2) : home.country)
	const region = query.region ?? (regionsOf(country).length === 0 ? '' : home.region)
	if (!isRegionOf(country, region)) throw invalidInput('region', FIELD_PROBLEMS.region_unknown)
	return { country, region }
}

/** The country or region whose leaderboard a viewer asks for, and whether they keep themselves off it. */
export async function findLocalPlace(
	db: Db,
	viewerId: string,
	query: ScopeQuery,
): Promise<{ place: Place; leftOffAsPrivate: boolean }> {
	const [home] = await db.rows<Home>(sql`
		select country, region, ${mayBeOnLocalLists()} as "isListed"
		from profiles where player_id = ${viewerId}`)
	if (!home) throw unauthorized()
	const place = placeAskedFor(query, home)
	const livesThere =
		place.country === home.country && (place.region ?? home.region) === home.region
	return { place, leftOffAsPrivate: livesThere && !home.isListed }
}
