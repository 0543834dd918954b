import type { getRankings, RankingPage, Scope } from '@rhythm/core/contract/rankings'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { batched } from '#platform/batch'
import type { Json } from '#platform/json'
import { JsonCache } from '#platform/json-cache'
import type { Platform } from '#platform/platform'
import { openCursor } from './cursors'
import { agreesWith, type Page, toPage } from './page'
import {
	type FoundPage,
	type FoundStanding,
	type ListRequest,
	type PageRequest,
	type PageStart,
	queryPages,
	queryStandings,
} from './ranking-query'
import { loadCursorKey } from './shared-state'
import { listOf, requireKnownPlace, toListRequest, toOwnStanding } from './standing'
import { WeekAgoRanks } from './week-ago'

/** A first page may be a second old. This counts from before it was read, and leaves time to send it. */
const MAX_PAGE_AGE = 900
const MAX_CACHED_BYTES = 5_000_000

type RankingQuery = ParsedInput<typeof getRankings>['query']

export type ReadRanking = (
	viewerId: string,
	query: RankingQuery,
) => Promise<RankingPage | Json<RankingPage>>

/** Makes a value the first time that each key is asked for. */
function lazily<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
	const made = new Map<Key, Value>()
	return (key) => {
		const value = made.get(key) ?? make(key)
		made.set(key, value)
		return value
	}
}

/**
 * Answers `GET /rankings`. Requests of one kind that arrive together share a statement.
 *
 * 1. This file decides where the page starts: at the top, a rank, the viewer or a cursor.
 * 2. ranking-query.ts reads its rows, the total and the viewer's standing in one statement.
 * 3. week-ago.ts adds last week's ranks, and page.ts makes the rows and cursors.
 *
 * The viewer's standing is always read afresh. A list's first page is cached. It is sent only if it
 * is under a second old, no name, place or privacy has changed since (the epoch is the same), and it
 * agrees with that standing.
 */
export async function createRankingReader({ db, clock }: Platform): Promise<ReadRanking> {
	const cursorKey = await loadCursorKey(db)
	const weekAgoRanks = new WeekAgoRanks(db, clock)
	const firstPages = new JsonCache<Page>({
		maxBytes: MAX_CACHED_BYTES,
		expiry: { clock, afterMs: MAX_PAGE_AGE },
	})
	const readersOf = lazily((scope: Scope) => ({
		standing: batched((requests: readonly ListRequest[]) =>
			queryStandings(db, scope, requests),
		),
		pageFrom: lazily((start: PageStart) =>
			batched((requests: readonly PageRequest[]) => queryPages(db, scope, start, requests)),
		),
	}))

	async function toAnswer(
		scope: Scope,
		start: PageStart,
		request: PageRequest,
		found: FoundPage,
	): Promise<RankingPage> {
		requireKnownPlace(scope, found)
		const [ownRankWeekAgo = null, ...ranksWeekAgo] = await weekAgoRanks.of(
			listOf(scope, request, found),
			[request.player, ...(found.rows?.columns.playerId ?? [])],
		)
		const me = toOwnStanding({ ...found, rankWeekAgo: ownRankWeekAgo })
		return { total: found.total, me, ...toPage(found, start, ranksWeekAgo, cursorKey) }
	}

	async function readPage(
		scope: Scope,
		start: PageStart,
		request: PageRequest,
	): Promise<RankingPage> {
		return toAnswer(scope, start, request, await readersOf(scope).pageFrom(start)(request))
	}

	async function readFirstPage(scope: Scope, request: PageRequest): ReturnType<ReadRanking> {
		if (scope === 'friends') return readPage(scope, 'top', request)
		const keyOf = ({ country, region }: FoundStanding): string =>
			`${request.board} ${country} ${region} ${request.size}`

		const standing = await readersOf(scope).standing(request)
		const cached = firstPages.get(keyOf(standing), String(standing.epoch))
		if (cached) {
			const list = listOf(scope, request, standing)
			const [rankWeekAgo = null] = await weekAgoRanks.of(list, [request.player])
			const me = toOwnStanding({ ...standing, rankWeekAgo })
			const { total } = standing
			if (agreesWith(cached.value, request.viewer, total, me))
				return cached.json.with({ total, me })
		}

		const readAt = clock.now()
		const found = await readersOf(scope).pageFrom('top')(request)
		const { total, me, ...page } = await toAnswer(scope, 'top', request, found)
		return firstPages
			.set(keyOf(found), String(found.epoch), page, readAt)
			.json.with({ total, me })
	}

	return async (viewerId, query) => {
		const { scope, around, rank = 1 } = query
		const request = { ...toListRequest(viewerId, query), size: query.limit }
		if (query.cursor) {
			const { side, ...cursor } = openCursor(cursorKey, query.cursor)
			return readPage(scope, side, { ...request, cursor })
		}
		if (rank > 1) return readPage(scope, 'rank', { ...request, rank })
		const aroundViewer = around && (await readPage(scope, 'around', request))
		// A viewer who is not on the list gets its top.
		return aroundViewer?.me.rank ? aroundViewer : readFirstPage(scope, request)
	}
}
