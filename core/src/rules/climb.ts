import { COUNTED_BESTS, pointsOf, pointsToReach } from './rating'
import { GRADE_FLOORS, MAX_SCORE } from './scoring'

const MAX_SUGGESTIONS = 5

export interface RatedChart {
	chartId: string
	difficulty: number
}

export interface ChartScore extends RatedChart {
	score: number
}

/** A chart within the player's reach. */
export interface Opening extends RatedChart {
	/** Null for a chart that is new to the board. */
	currentScore: number | null
	/** What the player can already do there: their best, or what they score on charts like it. */
	usualScore: number
}

export interface SuggestedPlay extends Opening {
	score: number
}

/** It names each field, since a plan makes hundreds and spreading an object is slower. */
export function suggest(opening: Opening, score: number): SuggestedPlay {
	const { chartId, difficulty, currentScore, usualScore } = opening
	return { chartId, difficulty, currentScore, usualScore, score }
}

/** The hardest difficulty that the player has passed, with a D or better; 0 if none. */
export function reachOf(bests: readonly ChartScore[]): number {
	return bests.reduce(
		(reach, { difficulty, score }) =>
			score >= GRADE_FLOORS.D ? Math.max(reach, difficulty) : reach,
		0,
	)
}

/** What a player might expect on a new chart: their mean on the easiest charts at least as hard. */
function expectedScore(bests: readonly ChartScore[], difficulty: number): number {
	const harder = bests.filter((best) => best.difficulty >= difficulty)
	const nearest = Math.min(...harder.map((best) => best.difficulty))
	const alike = harder.filter((best) => best.difficulty === nearest)
	return Math.floor(alike.reduce((sum, { score }) => sum + score, 0) / alike.length)
}

/** Those of `charts` that the player has played, and the new ones no harder than their reach. */
export function openingsOf(bests: readonly ChartScore[], charts: readonly RatedChart[]): Opening[] {
	const reach = reachOf(bests)
	const scores = new Map(bests.map(({ chartId, score }) => [chartId, score]))
	return charts.flatMap(({ chartId, difficulty }) => {
		const currentScore = scores.get(chartId) ?? null
		if (currentScore === null && difficulty > reach) return []
		const usualScore = currentScore ?? expectedScore(bests, difficulty)
		return { chartId, difficulty, currentScore, usualScore }
	})
}

/** The points of each chart that counts in a rating. */
export type Counted = ReadonlyMap<string, number>

/** What counts once these scores are made, each of which is a best. */
export function countedAfter(scores: readonly ChartScore[], before: Counted = new Map()): Counted {
	const points = new Map(before)
	for (const { chartId, score, difficulty } of scores) {
		points.set(chartId, pointsOf(score, difficulty))
	}
	if (points.size <= COUNTED_BESTS) return points
	return new Map([...points].sort(([, a], [, b]) => b - a).slice(0, COUNTED_BESTS))
}

/** The lowest score on a chart that lifts a rating to `targetSteps`. It may be over the maximum. */
export function scoreToReach(targetSteps: number, counted: Counted, chart: RatedChart): number {
	const others = [...counted].filter(([chartId]) => chartId !== chart.chartId)
	const points = pointsToReach(
		targetSteps,
		others.map(([, each]) => each),
	)
	return Math.ceil(points / chart.difficulty)
}

/** The plays that would each lift a rating to `targetSteps`, the smallest improvement first. */
export function suggestSinglePlays(
	targetSteps: number,
	counted: Counted,
	openings: readonly Opening[],
): SuggestedPlay[] {
	return openings
		.map((opening) => suggest(opening, scoreToReach(targetSteps, counted, opening)))
		.filter(({ score }) => score <= MAX_SCORE)
		.sort((a, b) => a.score - a.usualScore - (b.score - b.usualScore))
		.slice(0, MAX_SUGGESTIONS)
}
