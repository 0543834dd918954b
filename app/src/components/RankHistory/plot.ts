import { HISTORY_DAYS, type RankOnDay } from '@rhythm/core/contract/rank-history'

const DAY_MS = 24 * 60 * 60 * 1000

export type Measure = 'rank' | 'rating'

export interface Point {
	/** From 0, on the first day shown, to 1 on the last. */
	x: number
	/** From 0 at the best value to 1 at the worst. */
	y: number
}

interface Plot {
	points: Point[]
	best: number
	worst: number
}

/** The first of the 90 days that end on `lastDay`. */
export function firstDayBefore(lastDay: string): string {
	return new Date(Date.parse(lastDay) - (HISTORY_DAYS - 1) * DAY_MS).toISOString()
}

function shareOfDay(day: string, lastDay: string): number {
	return 1 - (Date.parse(lastDay) - Date.parse(day)) / DAY_MS / (HISTORY_DAYS - 1)
}

/** Up is better for both measures: a lower rank, a higher rating. */
export function plotOf(days: RankOnDay[], measure: Measure, lastDay: string): Plot {
	const values = days.map((day) => day[measure])
	const [low, high] = [Math.min(...values), Math.max(...values)]
	const [best, worst] = measure === 'rank' ? [low, high] : [high, low]
	const points = days.map((day) => ({
		x: shareOfDay(day.day, lastDay),
		y: best === worst ? 0.5 : Math.abs((day[measure] - best) / (worst - best)),
	}))
	return { points, best, worst }
}

export function nearestIndex(points: Point[], x: number): number {
	const distances = points.map((point) => Math.abs(point.x - x))
	return distances.indexOf(Math.min(...distances))
}
