import {
	type Counted,
	countedAfter,
	type Opening,
	scoreToReach,
	suggest,
	type SuggestedPlay,
} from './climb'
import { COUNTED_BESTS, POINTS_PER_STEP, pointsOf, ratingSteps } from './rating'
import { MAX_SCORE } from './scoring'

export const MAX_PLAN_PLAYS = 10
/** The most that one play may ask for over the player's usual score. It is a grade's width. */
export const MAX_IMPROVEMENT = 100_000

/**
 * Every play of a plan asks for the same effort: a share, in thousandths, of the room on its chart.
 * The room is `MAX_IMPROVEMENT`, or what is left below a perfect score, so a high best moves less.
 */
const FULL_EFFORT = 1000
/** A plan takes on another play before it asks for more than this. */
const EASY_EFFORT = 200

export interface Climber {
	counted: Counted
	openings: readonly Opening[]
}

function playAt(effort: number, opening: Opening): SuggestedPlay {
	const room = Math.min(MAX_SCORE - opening.usualScore, MAX_IMPROVEMENT)
	return suggest(opening, opening.usualScore + Math.ceil((room * effort) / FULL_EFFORT))
}

function stepsOf(counted: Counted): number {
	return ratingSteps([...counted.values()]) ?? 0
}

/** The play that adds most towards the target, if any adds something. */
function mostUseful(
	targetSteps: number,
	counted: Counted,
	plays: readonly SuggestedPlay[],
): SuggestedPlay | undefined {
	// A chart that does not count yet pushes out the lowest that does. While there is room for it,
	// it joins the mean instead, and helps only by as much as it is worth over the target.
	const entryPoints =
		counted.size < COUNTED_BESTS ? targetSteps * POINTS_PER_STEP : Math.min(...counted.values())
	let best: SuggestedPlay | undefined
	let bestGain = 0
	for (const play of plays) {
		const gain =
			pointsOf(play.score, play.difficulty) - (counted.get(play.chartId) ?? entryPoints)
		if (gain > bestGain) [best, bestGain] = [play, gain]
	}
	return best
}

/** The most useful plays at one effort, until they reach the target or there are `most` of them. */
function choosePlays(
	targetSteps: number,
	climber: Climber,
	effort: number,
	most: number,
): SuggestedPlay[] {
	const chosen: SuggestedPlay[] = []
	let left = climber.openings.map((opening) => playAt(effort, opening))
	let { counted } = climber
	while (chosen.length < most && stepsOf(counted) < targetSteps) {
		const play = mostUseful(targetSteps, counted, left)
		if (!play) break
		chosen.push(play)
		left = left.filter((other) => other !== play)
		counted = countedAfter([play], counted)
	}
	return chosen
}

/** Finds by halving the least effort from `low` to `high` that is enough, given that `high` is. */
function leastEffort(low: number, high: number, isEnough: (effort: number) => boolean): number {
	if (low === high) return low
	const middle = Math.floor((low + high) / 2)
	return isEnough(middle)
		? leastEffort(low, middle, isEnough)
		: leastEffort(middle + 1, high, isEnough)
}

/** Ends at the first play that reaches the target, and asks no more of that one than it takes. */
function endAtTarget(
	targetSteps: number,
	counted: Counted,
	[play, ...later]: readonly SuggestedPlay[],
): SuggestedPlay[] {
	if (!play) return []
	const score = scoreToReach(targetSteps, counted, play)
	if (score <= play.score) return [suggest(play, score)]
	return [play, ...endAtTarget(targetSteps, countedAfter([play], counted), later)]
}

function planOf(targetSteps: number, climber: Climber, most: number): SuggestedPlay[] {
	const reaches = (plays: readonly SuggestedPlay[]): boolean =>
		stepsOf(countedAfter(plays, climber.counted)) >= targetSteps
	const chooseAt = (effort: number): SuggestedPlay[] =>
		choosePlays(targetSteps, climber, effort, most)
	const isEnough = (effort: number): boolean => reaches(chooseAt(effort))
	if (!isEnough(FULL_EFFORT)) return []

	const needed = isEnough(EASY_EFFORT)
		? EASY_EFFORT
		: leastEffort(EASY_EFFORT, FULL_EFFORT, isEnough)
	const charts = chooseAt(needed)
	// These charts may give more than it takes, so the saving is shared between them.
	const spreadAt = (effort: number): SuggestedPlay[] => charts.map((each) => playAt(effort, each))
	const least = leastEffort(1, needed, (effort) => reaches(spreadAt(effort)))
	return endAtTarget(targetSteps, climber.counted, spreadAt(least))
}

/**
 * Plays, each on its own chart, that lift a ranked player's rating to `targetSteps` with the last
 * and not before. Empty when no such plan is within reach.
 *
 * `doneIds` are the charts that they have already raised on this climb. The plan goes on without
 * those while it can, so that it gets shorter as it is played.
 */
export function planClimb(
	targetSteps: number,
	climber: Climber,
	doneIds: readonly string[] = [],
): SuggestedPlay[] {
	const openings = climber.openings.filter(({ chartId }) => !doneIds.includes(chartId))
	const rest = planOf(targetSteps, { ...climber, openings }, MAX_PLAN_PLAYS - doneIds.length)
	if (rest.length > 0 || doneIds.length === 0) return rest
	return planOf(targetSteps, climber, MAX_PLAN_PLAYS)
}
