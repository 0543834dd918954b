import { MAX_DIFFICULTY, MAX_SCORE } from './scoring'

export const COUNTED_BESTS = 30
export const BESTS_TO_RANK = 5

/** A rating is held as a whole number of steps, each 0.0001, so that no sum is ever rounded. */
const STEPS_PER_RATING = 10_000
export const MAX_RATING_STEPS = MAX_DIFFICULTY * STEPS_PER_RATING
export const POINTS_PER_STEP = MAX_SCORE / STEPS_PER_RATING

/** A best score's value, in millionths. */
export function pointsOf(score: number, difficulty: number): number {
	return score * difficulty
}

export function valueOfPoints(points: number): number {
	return points / MAX_SCORE
}

export function ratingOfSteps(steps: number): number {
	return steps / STEPS_PER_RATING
}

export function stepsOfRating(rating: number): number {
	return Math.round(rating * STEPS_PER_RATING)
}

function highest(points: readonly number[], count: number): number[] {
	return [...points].sort((a, b) => b - a).slice(0, count)
}

function sum(points: readonly number[]): number {
	return points.reduce((total, each) => total + each, 0)
}

/** The mean of the highest values, rounded half up; null with too few best scores to rank. */
export function ratingSteps(points: readonly number[]): number | null {
	if (points.length < BESTS_TO_RANK) return null
	const counted = highest(points, COUNTED_BESTS)
	const divisor = counted.length * POINTS_PER_STEP
	return Math.floor((sum(counted) + divisor / 2) / divisor)
}

/** The least that one chart must be worth, beside the player's other bests, to reach a rating. */
export function pointsToReach(steps: number, otherPoints: readonly number[]): number {
	const others = highest(otherPoints, COUNTED_BESTS - 1)
	const divisor = (others.length + 1) * POINTS_PER_STEP
	return steps * divisor - divisor / 2 - sum(others)
}

/** The share of a list at or above a rank, rounded up: to 0.01 in the top 1%, else to 1. */
export function topPercent(rank: number, total: number): number {
	const hundredths = Math.ceil((rank * 10_000) / total)
	return hundredths < 100 ? hundredths / 100 : Math.ceil(hundredths / 100)
}
