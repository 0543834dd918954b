import { FIELD_PROBLEMS } from '@rhythm/core/contract/field-problems'
import type { ListQuery, OwnStanding, RankingRow, Scope } from '@rhythm/core/contract/rankings'
import { isRegionOf, regionsOf } from '@rhythm/core/rules/places'
import { ratingOfSteps, topPercent } from '@rhythm/core/rules/rating'
import { type Db, only } from '#platform/database/db'
import { invalidInput, type Refusal } from '#platform/refusal'
import { toCard } from '#queries/cards'
import { boardNumber } from './boards'
import { toRankingRows } from './page'
import {
	type FoundStanding,
	type ListRequest,
	type PageRequest,
	queryPages,
	queryStandings,
} from './ranking-query'
import { movementOf } from './rows'
import { type List, loadRanksWeekAgo, type RankWeekAgo } from './week-ago'

export interface Standing extends FoundStanding {
	rankWeekAgo: RankWeekAgo
}

function unknownRegion(): Refusal {
	return invalidInput('region', FIELD_PROBLEMS.region_unknown)
}

/** A region's code names its country, and a country without regions is its own only region. */
export function toListRequest(viewer: string, query: ListQuery): ListRequest {
	const request = { viewer, player: viewer, board: boardNumber(query) }
	if (query.scope === 'country') return { ...request, country: query.country }
	if (query.scope !== 'region') return request
	const country = query.country ?? (query.region ? query.region.slice(0, 2) : undefined)
	if (query.region && !isRegionOf(country ?? '', query.region)) throw unknownRegion()
	const hasNoRegions = country !== undefined && regionsOf(country).length === 0
	return { ...request, country, region: query.region ?? (hasNoRegions ? '' : undefined) }
}

/** Checked after the query, which is what fills in the viewer's own country and region. */
export function requireKnownPlace(scope: Scope, { country, region }: FoundStanding): void {
	if (scope === 'region' && !isRegionOf(country ?? '', region ?? '')) throw unknownRegion()
}

export function listOf(scope: Scope, { board }: ListRequest, found: FoundStanding): List {
	return { scope, board, country: found.country, region: found.region }
}

export async function loadStanding(
	db: Db,
	viewerId: string,
	query: ListQuery,
	now: Date,
): Promise<Standing> {
	const request = toListRequest(viewerId, query)
	const found = only(await queryStandings(db, query.scope, [request]))
	requireKnownPlace(query.scope, found)
	const list = { ...listOf(query.scope, request, found), playerIds: [viewerId] }
	return { ...found, rankWeekAgo: only(only(await loadRanksWeekAgo(db, [list], now))) }
}

async function loadSingleRows(
	db: Db,
	scope: Scope,
	start: 'rank' | 'around',
	requests: PageRequest[],
	now: Date,
): Promise<RankingRow[]> {
	const pages = await queryPages(db, scope, start, requests)
	const found = pages.flatMap((page) =>
		page.rows ? { rows: page.rows, list: listOf(scope, only(requests), page) } : [],
	)
	const lists = found.map(({ rows, list }) => ({ ...list, playerIds: rows.columns.playerId }))
	const ranksWeekAgo = await loadRanksWeekAgo(db, lists, now)
	return found.flatMap(({ rows }, index) => toRankingRows(rows, ranksWeekAgo[index] ?? []))
}

/** The rows of those of the players who are on the list. They tell no more than a page would. */
export function loadRowsOfPlayers(
	db: Db,
	viewerId: string,
	query: ListQuery,
	playerIds: string[],
	now: Date,
): Promise<RankingRow[]> {
	const request = { ...toListRequest(viewerId, query), size: 1 }
	const requests = playerIds.map((player) => ({ ...request, player }))
	return loadSingleRows(db, query.scope, 'around', requests, now)
}

export async function loadRowAtRank(
	db: Db,
	viewerId: string,
	query: ListQuery,
	rank: number,
	now: Date,
): Promise<RankingRow | undefined> {
	const request = { ...toListRequest(viewerId, query), size: 1, rank }
	return (await loadSingleRows(db, query.scope, 'rank', [request], now))[0]
}

export function toOwnStanding(standing: Standing): OwnStanding {
	const { rank, leftOffAsPrivate, rating, bestCount, total, rankWeekAgo, ahead } = standing
	return {
		rank,
		leftOffAsPrivate,
		rating: rating === null ? null : ratingOfSteps(rating),
		bestCount,
		topPercent: rank && topPercent(rank, total),
		movement: movementOf(rankWeekAgo, rank),
		ahead: ahead && {
			player: toCard(ahead),
			rating: ratingOfSteps(ahead.rating),
			gap: ratingOfSteps(ahead.rating - (rating ?? 0)),
		},
	}
}
