import fc from 'fast-check'
import { expect, test } from 'vitest'
import { pointsOf, pointsToReach, ratingSteps, topPercent } from './rating'

test('a rating is the mean value, and needs five best scores', () => {
	const points = [
		pointsOf(985_000, 12),
		pointsOf(940_500, 12),
		pointsOf(1_000_000, 10),
		pointsOf(812_345, 14),
		pointsOf(970_000, 9),
	]
	expect(ratingSteps(points)).toBe(106_418)
	expect(ratingSteps(points.slice(1))).toBeNull()
})

test('only the 30 highest values count', () => {
	expect(ratingSteps([1, ...Array(30).fill(9_000_000)])).toBe(90_000)
})

test('half a step rounds up, and less than half down', () => {
	expect(ratingSteps([250, 0, 0, 0, 0])).toBe(1)
	expect(ratingSteps([249, 0, 0, 0, 0])).toBe(0)
})

test('pointsToReach gives the least value that reaches a rating', () => {
	const others = fc.array(fc.integer({ min: 0, max: 30_000_000 }), {
		minLength: 4,
		maxLength: 29,
	})
	fc.assert(
		fc.property(others, fc.integer({ min: 1, max: 300_000 }), (points, steps) => {
			const needed = pointsToReach(steps, points)
			expect(ratingSteps([...points, needed])).toBe(steps)
			expect(ratingSteps([...points, needed - 1])).toBe(steps - 1)
		}),
		{ seed: 1 },
	)
})

test.each([
	[1, 1_000_000, 0.01],
	[1234, 1_000_000, 0.13],
	[101, 1000, 11],
	[1, 1, 100],
])('rank %i of %i is the top %f%%', (rank, total, percent) => {
	expect(topPercent(rank, total)).toBe(percent)
})
