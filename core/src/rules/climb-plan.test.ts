import fc from 'fast-check'
import { expect, test } from 'vitest'
import { countedAfter, openingsOf, reachOf } from './climb'
import { MAX_IMPROVEMENT, MAX_PLAN_PLAYS, planClimb } from './climb-plan'
import { ratingSteps } from './rating'

const bestsOf = (scores) =>
	scores.map(([difficulty, score], index) => ({ chartId: `old ${index}`, difficulty, score }))
const chartsOf = (difficulties) =>
	difficulties.map((difficulty, index) => ({ chartId: `new ${index}`, difficulty }))

function withPlays(bests, plays) {
	const kept = bests.filter((best) => !plays.some(({ chartId }) => chartId === best.chartId))
	return [
		...kept,
		...plays.map(({ chartId, difficulty, score }) => ({ chartId, difficulty, score })),
	]
}

const stepsOf = (bests) => ratingSteps(bests.map(({ score, difficulty }) => score * difficulty))

function planFor(target, bests, newCharts = [], doneIds = []) {
	const unplayed = newCharts.filter((chart) => !bests.some((b) => b.chartId === chart.chartId))
	const openings = openingsOf(bests, [...bests, ...unplayed])
	return planClimb(target, { counted: countedAfter(bests), openings }, doneIds)
}

const difficulty = fc.integer({ min: 1, max: 30 })
const score = fc.oneof(
	fc.integer({ min: 0, max: 1_000_000 }),
	fc.integer({ min: 850_000, max: 1_000_000 }),
	fc.constant(1_000_000),
)
const climbs = fc.record({
	bests: fc
		.array(fc.tuple(difficulty, score), { minLength: 5, maxLength: 45, size: 'max' })
		.map(bestsOf),
	charts: fc.array(difficulty, { maxLength: 15 }).map(chartsOf),
	gap: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 30_000 })),
})

test('a plan reaches the target with its last play, and not before or with a point less', () => {
	const lengths = new Set()
	fc.assert(
		fc.property(climbs, ({ bests, charts, gap }) => {
			const target = stepsOf(bests) + gap
			const plan = planFor(target, bests, charts)
			lengths.add(plan.length)
			if (plan.length === 0) return
			const after = (plays) => stepsOf(withPlays(bests, plays))
			const last = plan.at(-1)
			expect(after(plan)).toBeGreaterThanOrEqual(target)
			expect(after(plan.with(-1, { ...last, score: last.score - 1 }))).toBeLessThan(target)
			for (const index of plan.keys())
				expect(after(plan.slice(0, index))).toBeLessThan(target)

			expect(new Set(plan.map(({ chartId }) => chartId)).size).toBe(plan.length)
			for (const play of plan) {
				expect(play.score).toBeGreaterThan(play.currentScore ?? 0)
				expect(play.score).toBeLessThanOrEqual(1_000_000)
				expect(play.score - play.usualScore).toBeLessThanOrEqual(MAX_IMPROVEMENT)
				if (play.currentScore === null)
					expect(play.difficulty).toBeLessThanOrEqual(reachOf(bests))
			}
		}),
		{ seed: 1, numRuns: 1500 },
	)
	expect([...lengths].sort((a, b) => a - b)).toEqual([...Array(MAX_PLAN_PLAYS + 1).keys()])
})

test('there is a plan whenever ten played charts, each raised by a grade, would do', () => {
	fc.assert(
		fc.property(climbs, fc.nat(35), ({ bests, charts }, from) => {
			const raised = bests.slice(from, from + MAX_PLAN_PLAYS).map((best) => ({
				...best,
				score: Math.min(best.score + MAX_IMPROVEMENT, 1_000_000),
			}))
			const target = stepsOf(withPlays(bests, raised))
			fc.pre(target > stepsOf(bests))
			expect(planFor(target, bests, charts)).not.toEqual([])
		}),
		{ seed: 2, numRuns: 500 },
	)
})

test('a plan that is made again after each of its plays ends within ten', () => {
	fc.assert(
		fc.property(climbs, ({ bests, charts, gap }) => {
			const target = stepsOf(bests) + gap
			fc.pre(planFor(target, bests, charts).length > 0)
			const doneIds = []
			while (stepsOf(bests) < target) {
				const [play] = planFor(target, bests, charts, doneIds)
				expect(doneIds).not.toContain(play.chartId)
				doneIds.push(play.chartId)
				bests = withPlays(bests, [play])
			}
			expect(doneIds.length).toBeLessThanOrEqual(MAX_PLAN_PLAYS)
		}),
		{ seed: 3, numRuns: 300 },
	)
})

test('a small gap takes one play, even with nothing but F grades', () => {
	const bests = bestsOf(Array(5).fill([8, 400_000]))
	expect(planFor(stepsOf(bests) + 4, bests, chartsOf([8]))).toMatchObject([
		{ currentScore: 400_000, score: 400_219 },
	])
})

test('a wide gap is spread evenly, and a best near the top is asked for less', () => {
	const bests = bestsOf([...Array(4).fill([10, 800_000]), [10, 980_000]])
	const plan = planFor(stepsOf(bests) + 4200, bests)
	expect(plan.map(({ score, currentScore }) => score - currentScore)).toEqual([
		50_000, 50_000, 50_000, 50_000, 9975,
	])
})

test('there is no plan where it would take a leap, or more than a perfect score', () => {
	const low = bestsOf(Array(5).fill([10, 700_000]))
	expect(planFor(80_000, low)).toHaveLength(5)
	expect(planFor(80_001, low)).toEqual([])
	expect(planFor(100_001, bestsOf(Array(5).fill([10, 1_000_000])), chartsOf([10, 11]))).toEqual(
		[],
	)
})
