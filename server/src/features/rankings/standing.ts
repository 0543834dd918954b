import { FIELD_PROBLEMS } from '@rhythm/core/contract/field-problems'
import type { ListQuery, OwnStanding, Scope } from '@rhythm/core/contract/rankings'
import { isRegionOf, regionsOf } from '@rhythm/core/rules/places'
import { MAX_RATING_STEPS, ratingOfSteps, topPercent } from '@rhythm/core/rules/rating'
import { type Db, only } from '#platform/database/db'
import { invalidInput, type Refusal } from '#platform/refusal'
import { toCard } from '#queries/cards'
import { boardNumber } from './boards'
import { type Ask, type FoundStanding, lookUpStandings } from './look-up'
import { movementOf, ratingOfShortfall } from './rows'

function unknownRegion(): Refusal {
	return invalidInput('region', FIELD_PROBLEMS.region_unknown)
}

/** A region's code names its country, and a country without regions is its own only region. */
export function toAsk(viewer: string, query: ListQuery): Ask {
	const ask = { viewer, board: boardNumber(query) }
	if (query.scope === 'country') return { ...ask, country: query.country, region: '' }
	if (query.scope !== 'region') return ask
	const country = query.country ?? (query.region ? query.region.slice(0, 2) : undefined)
	if (query.region && !isRegionOf(country ?? '', query.region)) throw unknownRegion()
	const hasNoRegions = country !== undefined && regionsOf(country).length === 0
	return { ...ask, country, region: query.region ?? (hasNoRegions ? '' : undefined) }
}

/** Checked after the look-up, which is what fills in the viewer's own country and region. */
export function requireKnownPlace(scope: Scope, { country, region }: FoundStanding): void {
	if (scope === 'region' && !isRegionOf(country ?? '', region ?? '')) throw unknownRegion()
}

export async function loadStanding(
	db: Db,
	viewer: string,
	query: ListQuery,
	now: Date,
): Promise<FoundStanding> {
	const found = only(await lookUpStandings(db, query.scope, [toAsk(viewer, query)], now))
	requireKnownPlace(query.scope, found)
	return found
}

export function toOwnStanding(found: FoundStanding): OwnStanding {
	const { rank, rating, bestCount, total, oldRank, ahead } = found
	return {
		rank,
		leftOffAsPrivate: false,
		rating: rating === null ? null : ratingOfSteps(rating),
		bestCount,
		topPercent: rank && topPercent(rank, total),
		movement: movementOf(oldRank, rank),
		ahead: ahead && {
			player: toCard(ahead),
			rating: ratingOfShortfall(ahead.shortfall),
			gap: ratingOfSteps(MAX_RATING_STEPS - ahead.shortfall - (rating ?? 0)),
		},
	}
}
