import type { OwnStanding, RankingPage, RankingRow } from '@rhythm/core/contract/rankings'
import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { LOWEST_ID } from '#platform/database/id-range'
import { type Position, sealCursor } from './cursors'
import type { FoundPage, PageStart } from './ranking-query'
import { type FoundRows, toEntries, toRankingRow } from './rows'
import type { RankWeekAgo } from './week-ago'

const NOBODY = { reachedAt: '2000-01-01', playerId: LOWEST_ID }
const ABOVE_EVERYONE: Position = { ...NOBODY, shortfall: -1 }
const BELOW_EVERYONE: Position = { ...NOBODY, shortfall: MAX_RATING_STEPS + 1 }

/** The part of an answer that is the same for every viewer. */
export type Page = Pick<RankingPage, 'rows' | 'next' | 'prev'>

function positionAt({ columns }: FoundRows, index: number, reachedAt: string): Position {
	return {
		shortfall: MAX_RATING_STEPS - (columns.rating.at(index) ?? 0),
		reachedAt,
		playerId: columns.playerId.at(index) ?? LOWEST_ID,
	}
}

export function toRankingRows(found: FoundRows, ranksWeekAgo: RankWeekAgo[]): RankingRow[] {
	return toEntries(found.columns).map((entry, index) =>
		toRankingRow(entry, found.firstRank + index, ranksWeekAgo[index] ?? null),
	)
}

/** A page with no rows is beyond one end of the list, and its cursor leads back to that end. */
function emptyPage(total: number, start: PageStart, cursorKey: Buffer): Page {
	const page = { rows: [], next: null, prev: null }
	if (total === 0) return page
	return start === 'before'
		? { ...page, next: sealCursor(cursorKey, 'after', ABOVE_EVERYONE) }
		: { ...page, prev: sealCursor(cursorKey, 'before', BELOW_EVERYONE) }
}

export function toPage(
	{ rows: found, total }: FoundPage,
	start: PageStart,
	ranksWeekAgo: RankWeekAgo[],
	cursorKey: Buffer,
): Page {
	if (!found) return emptyPage(total, start, cursorKey)
	const rows = toRankingRows(found, ranksWeekAgo)
	const first = positionAt(found, 0, found.firstReachedAt)
	const last = positionAt(found, -1, found.lastReachedAt)
	return {
		rows,
		next: found.firstRank + rows.length <= total ? sealCursor(cursorKey, 'after', last) : null,
		prev: found.firstRank > 1 ? sealCursor(cursorKey, 'before', first) : null,
	}
}

/** Whether a list's first page, read earlier, contradicts nothing in a standing read now. */
export function agreesWith(
	{ rows, next }: Page,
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
		(next ? total > rows.length : total === rows.length) &&
		fits(viewerId, rank, rating) &&
		(!ownRow || ownRow.movement === movement) &&
		(!ahead || rank === null || fits(ahead.player.id, rank - 1, ahead.rating))
	)
}
