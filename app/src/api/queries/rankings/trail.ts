import type { RankingPage, RankingRow } from '@rhythm/core/contract/rankings'

/** As many rows as anyone scrolls in one go, and few enough that memory stays bounded. */
export const REMEMBERED_ROWS = 5000

/** The rows that have left the window since the scroll last turned round. */
export interface Trail {
	heading: 'next' | 'prev'
	/** Each player's rating when they were passed, oldest first. */
	ratings: ReadonlyMap<string, number>
}

/** The trail once a full window has loaded the page at `cursor`, and so dropped its far one. */
export function trailAfter(
	trail: Trail | undefined,
	pages: RankingPage[],
	cursor: string,
): Trail | undefined {
	const [first, last] = [pages[0], pages.at(-1)]
	// Any other cursor is a refresh of a page in the window.
	if (!first || !last || (cursor !== last.next && cursor !== first.prev)) return trail
	const heading = cursor === last.next ? 'next' : 'prev'
	const passed = [
		...(trail?.heading === heading ? trail.ratings : []),
		...(heading === 'next' ? first : last).rows.map(
			({ player, rating }) => [player.id, rating] as const,
		),
	]
	return { heading, ratings: new Map(passed.slice(-REMEMBERED_ROWS)) }
}

/** Whether the player was passed at another place, and has since moved into the scroll's way. */
export function wasPassed(trail: Trail | undefined, { player, rating }: RankingRow): boolean {
	return (trail?.ratings.get(player.id) ?? rating) !== rating
}
