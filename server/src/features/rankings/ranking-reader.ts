import { type getRankings, type Scope, SCOPES } from '@rhythm/core/contract/rankings'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { LRUCache } from 'lru-cache'
import { batched } from '#platform/batch'
import type { Platform } from '#platform/platform'
import { openCursor } from './cursors'
import { type Ask, type FoundStanding, lookUpPages, lookUpStandings, type PageAsk } from './look-up'
import { agrees, answerJson, type Page, toPage } from './page'
import { loadCursorKey } from './shared-state'
import { requireKnownPlace, toAsk, toOwnStanding } from './standing'

/** Counted from before the page was read, and short of a second to leave time for sending. */
const MAX_PAGE_AGE = 900
const MAX_CACHED_ROWS = 25_000

type RankingQuery = ParsedInput<typeof getRankings>['query']

/** Gives the answer as JSON. */
export type ReadRanking = (viewerId: string, query: RankingQuery) => Promise<string>

function batchedByScope<Key, Value>(
	load: (scope: Scope, keys: readonly Key[]) => Promise<Value[]>,
): Record<Scope, (key: Key) => Promise<Value>> {
	const loaders = SCOPES.map((scope) => [
		scope,
		batched((keys: readonly Key[]) => load(scope, keys)),
	])
	return Object.fromEntries(loaders) as Record<Scope, (key: Key) => Promise<Value>>
}

/**
 * The viewer's standing is always read afresh. A list's first page is cached, and is sent only if
 * it is young, of the epoch that was read with the standing, and in agreement with it.
 */
export async function createRankingReader({ db, clock }: Platform): Promise<ReadRanking> {
	const cursorKey = await loadCursorKey(db)
	const standings = batchedByScope((scope, asks: readonly Ask[]) =>
		lookUpStandings(db, scope, asks, clock.now()),
	)
	const pages = batchedByScope((scope, asks: readonly PageAsk[]) =>
		lookUpPages(db, scope, asks, clock.now()),
	)
	const firstPages = new LRUCache<string, { page: Page; readAt: number }>({
		maxSize: MAX_CACHED_ROWS,
		sizeCalculation: ({ page }): number => page.rows.length + 1,
	})

	function cacheKey({ scope, limit }: RankingQuery, ask: Ask, found: FoundStanding): string {
		return `${found.epoch} ${ask.board} ${scope} ${found.country} ${found.region} ${limit}`
	}

	async function fromCache(query: RankingQuery, ask: Ask): Promise<string | undefined> {
		const found = await standings[query.scope](ask)
		const cached = firstPages.get(cacheKey(query, ask, found))
		if (!cached || Math.abs(clock.now().getTime() - cached.readAt) > MAX_PAGE_AGE)
			return undefined
		const me = toOwnStanding(found)
		if (!agrees(cached.page, ask.viewer, found.total, me)) return undefined
		return answerJson(cached.page, found.total, me)
	}

	return async (viewerId, query) => {
		const { scope, limit, around } = query
		const ask = toAsk(viewerId, query)
		const cursor = query.cursor ? openCursor(cursorKey, query.cursor) : undefined
		const rank = query.rank ?? (cursor || around ? undefined : 1)
		const isShared = rank === 1 && scope !== 'friends'
		const cachedAnswer = isShared && (await fromCache(query, ask))
		if (cachedAnswer) return cachedAnswer

		const readAt = clock.now().getTime()
		const found = await pages[scope]({ ...ask, size: limit, rank, cursor })
		requireKnownPlace(scope, found)
		const page = toPage(found, cursorKey)
		if (isShared) firstPages.set(cacheKey(query, ask, found), { page, readAt })
		return answerJson(page, found.total, toOwnStanding(found))
	}
}
