import { COUNTED_BESTS, pointsOf, pointsToReach } from './rating'
import { GRADE_FLOORS, MAX_SCORE } from './scoring'

const MAX_SUGGESTIONS = 5

export interface ChartScore {
	chartId: string
	difficulty: number
	score: number
}

export interface Climb {
	chartId: string
	score: number
	currentScore: number | null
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
	return alike.reduce((sum, { score }) => sum + score, 0) / alike.length
}

/**
 * The plays that would each lift a rating to `targetSteps`, the smallest improvement first.
 * `bests` are all those on the board, and `charts` the ones that may be suggested.
 */
export function suggestClimbs(
	targetSteps: number,
	bests: readonly ChartScore[],
	charts: readonly Omit<ChartScore, 'score'>[],
): Climb[] {
	const reach = reachOf(bests)
	const scores = new Map(bests.map(({ chartId, score }) => [chartId, score]))
	const counted = bests
		.map(({ chartId, score, difficulty }) => ({ chartId, points: pointsOf(score, difficulty) }))
		.sort((a, b) => b.points - a.points)
		.slice(0, COUNTED_BESTS)

	return charts
		.filter(({ difficulty }) => difficulty <= reach)
		.map(({ chartId, difficulty }) => {
			const others = counted.filter((best) => best.chartId !== chartId)
			const points = pointsToReach(
				targetSteps,
				others.map((best) => best.points),
			)
			const score = Math.ceil(points / difficulty)
			const currentScore = scores.get(chartId) ?? null
			const effort = score - (currentScore ?? expectedScore(bests, difficulty))
			return { climb: { chartId, score, currentScore }, effort }
		})
		.filter(({ climb }) => climb.score <= MAX_SCORE && climb.score > (climb.currentScore ?? 0))
		.sort((a, b) => a.effort - b.effort)
		.slice(0, MAX_SUGGESTIONS)
		.map(({ climb }) => climb)
}
