import { isNewBest } from '@rhythm/core/rules/play-session'
import { COUNTED_BESTS, pointsOf, ratingSteps } from '@rhythm/core/rules/rating'

/** A play that counts, as the replay needs it. */
export interface CountedPlay {
	id: string
	chartId: string
	score: number
	difficulty: number
	playedAt: Date
	arrivedAt: Date
}

/** A rating in steps, and since when the player has had it, which decides a tie. */
export interface HeldRating {
	steps: number
	reachedAt: Date
}

export interface ReplayedPlay extends CountedPlay {
	previousBest: number | null
	bestCount: number
	before: HeldRating | null
	after: HeldRating | null
}

export interface EarlierBest {
	chartId: string
	score: number
	points: number
	arrivedAt: Date
}

/** The player's best scores before the first play that is replayed. */
export interface Baseline {
	/** Those that count in the rating, and those on the replayed charts. The rest may be left out. */
	bests: EarlierBest[]
	bestCount: number
}

function countedOf(bests: Iterable<EarlierBest>): EarlierBest[] {
	return [...bests]
		.sort((a, b) => b.points - a.points || +a.arrivedAt - +b.arrivedAt)
		.slice(0, COUNTED_BESTS)
}

function ratingOf(counted: EarlierBest[]): HeldRating | null {
	const steps = ratingSteps(counted.map(({ points }) => points))
	if (steps === null) return null
	return { steps, reachedAt: new Date(Math.max(...counted.map(({ arrivedAt }) => +arrivedAt))) }
}

/**
 * Works out what each play changed, by going through them in the order that they arrived. Nothing of
 * this is stored with a play: recording one stays as quick as it can be, and when a play is hidden or
 * a difficulty corrected, the plays after it still add up to the rating that the player has.
 */
export function replay(baseline: Baseline, plays: readonly CountedPlay[]): ReplayedPlay[] {
	const bestScores = new Map(baseline.bests.map(({ chartId, score }) => [chartId, score]))
	let counted = countedOf(baseline.bests)
	let rating = ratingOf(counted)
	let { bestCount } = baseline

	return plays.map((play) => {
		const { chartId, score, difficulty, arrivedAt } = play
		const previousBest = bestScores.get(chartId) ?? null
		const before = rating
		if (previousBest === null) bestCount++
		if (isNewBest({ score, previousBest })) {
			bestScores.set(chartId, score)
			const best = { chartId, score, points: pointsOf(score, difficulty), arrivedAt }
			counted = countedOf([...counted.filter((each) => each.chartId !== chartId), best])
			const fresh = ratingOf(counted)
			// A rating that has not changed keeps its place in a tie.
			if (fresh?.steps !== before?.steps) rating = fresh
		}
		return { ...play, previousBest, bestCount, before, after: rating }
	})
}
