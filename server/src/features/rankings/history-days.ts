import { DAY } from '#platform/clock'
import type { Tally } from '#schema/rank-history'

export const MOVEMENT_DAYS = 7
/** Today, and the seven days before it. */
export const RECENT_DAYS = MOVEMENT_DAYS + 1

export function dayOf(time: Date): number {
	return Math.floor(time.getTime() / DAY)
}

export function dateOf(day: number): string {
	return new Date(day * DAY).toISOString().slice(0, 10)
}

/** Both are null for a player who is not on local lists. */
export interface Place {
	country: string | null
	region: string | null
}

export interface Ranks {
	world: number
	country: number | null
	region: number | null
}

/** The ranks of the next player of a board, going down from the top. */
export function takeRanks(tally: Tally, { country, region }: Place): Ranks {
	const next = (key: string): number => (tally[key] = (tally[key] ?? 0) + 1)
	return {
		world: next(''),
		country: country === null ? null : next(country),
		region: country === null ? null : next(`${country}:${region}`),
	}
}
