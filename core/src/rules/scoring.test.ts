import { expect, test } from 'vitest'
import { gradeOf, levelOf, xpOfPlay, xpToReach } from './scoring'

test.each([
	[990_000, 'AAA', 'AA'],
	[950_000, 'AA', 'A'],
	[900_000, 'A', 'B'],
	[800_000, 'B', 'C'],
	[700_000, 'C', 'D'],
	[600_000, 'D', 'F'],
])('%i is the first %s, and a point less is %s', (score, grade, below) => {
	expect(gradeOf(score)).toBe(grade)
	expect(gradeOf(score - 1)).toBe(below)
})

test('a play earns its whole ten-thousands times the difficulty', () => {
	expect(xpOfPlay(889_999, 12)).toBe(88 * 12)
	expect(xpOfPlay(9_999, 30)).toBe(0)
})

test('each level starts exactly at its threshold', () => {
	expect([0, 99, 100, 399, 400].map(levelOf)).toEqual([1, 1, 2, 2, 3])
	for (let level = 2; level < 5_000; level++) {
		expect([levelOf(xpToReach(level) - 1), levelOf(xpToReach(level))]).toEqual([
			level - 1,
			level,
		])
	}
})
