import type { RankingPage, RankingRow } from '@rhythm/core/contract/rankings'

export interface FetchedPage extends RankingPage {
	fetchedAt: number
}

export interface RankingWindow extends Pick<RankingPage, 'total' | 'me'> {
	rows: RankingRow[]
}

/**
 * Makes one list of pages that were fetched at different moments. Every row keeps the rank that the
 * server gave it. A player who is on two pages stays where they were first shown.
 */
export function joinPages({ pages }: { pages: FetchedPage[] }): RankingWindow {
	const oldestFirst = [...pages].sort((a, b) => a.fetchedAt - b.fetchedAt)
	const firstShown = new Map<string, RankingRow>()
	for (const row of oldestFirst.flatMap((page) => page.rows)) {
		if (!firstShown.has(row.player.id)) firstShown.set(row.player.id, row)
	}
	const rows = pages
		.flatMap((page) => page.rows)
		.filter((row) => firstShown.get(row.player.id) === row)
	const { total, me } = oldestFirst.reduce((_, newer) => newer)
	return { total, me, rows }
}
