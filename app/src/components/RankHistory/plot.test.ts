import { firstDayBefore, plotOf } from './plot'

const days = [
	{ day: '2027-01-01', rank: 900, rating: 5 },
	{ day: '2027-03-30', rank: 100, rating: 7 },
	{ day: '2027-03-31', rank: 300, rating: 9 },
]

test('days keep their place among the 90, whatever is missing', () => {
	expect(firstDayBefore('2027-03-31')).toMatch(/^2027-01-01/)
	expect(plotOf(days, 'rank', '2027-03-31').points.map(({ x }) => x)).toEqual([0, 1 - 1 / 89, 1])
})

test('up is better for rank and for rating', () => {
	const heights = (measure) => plotOf(days, measure, '2027-03-31').points.map(({ y }) => y)
	expect(heights('rank')).toEqual([1, 0, 0.25])
	expect(heights('rating')).toEqual([1, 0.5, 0])
})

test('a single day sits in the middle', () => {
	expect(plotOf(days.slice(2), 'rank', '2027-03-31').points).toEqual([{ x: 1, y: 0.5 }])
})
