import type { RankingPage, RankingRow } from '@rhythm/core/contract/rankings'
import { wasPassed, type Trail } from './trail'

export interface FetchedPage extends RankingPage {
	fetchedAt: number
	trail?: Trail
}

export interface RankingWindow extends Pick<RankingPage, 'total' | 'me'> {
	rows: RankingRow[]
}

/** A player who moved between two fetches stays where they were first shown. */
function withoutRepeats(pages: FetchedPage[], oldestFirst: FetchedPage[]): RankingRow[] {
	const kept = new Map<string, RankingRow>()
	for (const row of oldestFirst.flatMap((page) => page.rows)) {
		if (!kept.has(row.player.id)) kept.set(row.player.id, row)
	}
	return pages.flatMap((page) => page.rows).filter((row) => kept.get(row.player.id) === row)
}

/**
 * Deep in a busy list every rank shifts between two fetches, so that pages would overlap or leave
 * a gap. The newest page is right, and its neighbours are counted on from it.
 */
function countedFrom(newest: FetchedPage, rows: RankingRow[]): RankingRow[] {
	const index = rows.findIndex((row) => newest.rows.includes(row))
	const anchor = rows[index]
	if (!anchor) return rows
	const first = anchor.rank - index
	const holdsTop = rows[0]?.rank === 1
	if (holdsTop || first < 1 || first + rows.length - 1 > newest.total) return rows
	return rows.map((row, at) => (row.rank === first + at ? row : { ...row, rank: first + at }))
}

export function newestOf(pages: FetchedPage[]): FetchedPage {
	return pages.reduce((newest, page) => (page.fetchedAt >= newest.fetchedAt ? page : newest))
}

/** Makes one list of pages that were fetched at different moments. */
export function joinPages({ pages }: { pages: FetchedPage[] }): RankingWindow {
	const oldestFirst = [...pages].sort((a, b) => a.fetchedAt - b.fetchedAt)
	const newest = newestOf(pages)
	const { total, me, trail } = newest
	// Left out after the counting, so that the others keep their true ranks.
	const rows = countedFrom(newest, withoutRepeats(pages, oldestFirst)).filter(
		(row) => row.rank === me.rank || !wasPassed(trail, row),
	)
	return { total, me, rows }
}
