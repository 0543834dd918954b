import { HISTORY_DAYS } from '@rhythm/core/contract/rank-history'
import { DAY } from '#platform/clock'
import type { Tally } from '#schema/rank-history'
import { boardAt } from './boards'

export const MOVEMENT_DAYS = 7
/** Today, and the seven days before it. */
export const RECENT_DAYS = MOVEMENT_DAYS + 1

export function dayOf(time: Date): number {
	return Math.floor(time.getTime() / DAY)
}

export function dateOf(day: number): string {
	return new Date(day * DAY).toISOString().slice(0, 10)
}

/** How far back a board's world ranks and ratings go. */
export function daysKept(board: number): number {
	return boardAt(board).type === 'all' ? HISTORY_DAYS : RECENT_DAYS
}

export interface Ranks {
	world: number
	country: number
	region: number
}

/** The ranks of the next player of a board, going down from the top. */
export function takeRanks(tally: Tally, place: { country: string; region: string }): Ranks {
	const next = (key: string): number => (tally[key] = (tally[key] ?? 0) + 1)
	return {
		world: next(''),
		country: next(place.country),
		region: next(`${place.country}:${place.region}`),
	}
}
