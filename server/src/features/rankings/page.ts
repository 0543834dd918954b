import type { OwnStanding, RankingRow } from '@rhythm/core/contract/rankings'
import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { type Position, sealCursor } from './cursors'
import type { FoundPage } from './look-up'
import { toRankingRow } from './rows'

const NOBODY = { reachedAt: '2000-01-01', playerId: '00000000-0000-0000-0000-000000000000' }
const START: Position = { ...NOBODY, shortfall: -1 }
const END: Position = { ...NOBODY, shortfall: MAX_RATING_STEPS + 1 }

/** The part of an answer that is the same for every viewer. */
export interface Page {
	rows: RankingRow[]
	hasNext: boolean
	/** An object of `rows`, `next` and `prev`. */
	json: string
}

export function toPage({ firstRank, entries, total }: FoundPage, cursorKey: Buffer): Page {
	const rows = entries.map((entry, index) => toRankingRow(entry, firstRank + index))
	const hasNext = firstRank + rows.length <= total
	const next = hasNext ? sealCursor(cursorKey, 'after', entries.at(-1) ?? START) : null
	const prev =
		firstRank > 1 && total > 0 ? sealCursor(cursorKey, 'before', entries[0] ?? END) : null
	return { rows, hasNext, json: JSON.stringify({ rows, next, prev }) }
}

export function answerJson(page: Page, total: number, me: OwnStanding): string {
	return `{"total":${total},"me":${JSON.stringify(me)},${page.json.slice(1)}`
}

/** Whether a list's first page, read earlier, tells the same story as a standing read now. */
export function agrees(
	{ rows, hasNext }: Page,
	viewerId: string,
	total: number,
	{ rank, rating, movement, ahead }: OwnStanding,
): boolean {
	function fits(id: string, itsRank: number | null, itsRating: number | null): boolean {
		const row = rows.find(({ player }) => player.id === id)
		if (row) return row.rank === itsRank && row.rating === itsRating
		if (itsRank === null || itsRating === null) return true
		return itsRank > rows.length && itsRating <= (rows.at(-1)?.rating ?? 0)
	}
	const ownRow = rank === null ? undefined : rows[rank - 1]
	return (
		(hasNext ? total > rows.length : total === rows.length) &&
		fits(viewerId, rank, rating) &&
		(!ownRow || ownRow.movement === movement) &&
		(!ahead || rank === null || fits(ahead.player.id, rank - 1, ahead.rating))
	)
}
