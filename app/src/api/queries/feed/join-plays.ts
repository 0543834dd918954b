import type { FeedPlay } from '@rhythm/core/contract/activity'

export interface FeedPage {
	rows: FeedPlay[]
	next: string | null
}

function newestFirst(a: FeedPlay, b: FeedPlay): number {
	return a.playedAt + a.id < b.playedAt + b.id ? 1 : -1
}

/** Puts live plays on the first page. One older than that page's end is left to the next page. */
export function joinPlays(pages: FeedPage[], live: FeedPlay[]): FeedPage[] {
	const [first, ...later] = pages
	if (!first) return pages
	const known = new Set(first.rows.map(({ id }) => id))
	const end = first.next === null ? undefined : first.rows.at(-1)
	const added = live.filter((play) => !known.has(play.id) && (!end || newestFirst(play, end) < 0))
	return [{ ...first, rows: [...added, ...first.rows].sort(newestFirst) }, ...later]
}

export function withoutPlayer(pages: FeedPage[], playerId: string): FeedPage[] {
	return pages.map((page) => ({
		...page,
		rows: page.rows.filter(({ player }) => player.id !== playerId),
	}))
}
