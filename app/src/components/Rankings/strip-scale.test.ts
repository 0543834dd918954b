import { marksOf, rankAtShare, shareOfRank } from './strip-scale'

test.each([51, 777, 12_345, 1_000_000])('a strip of %i runs from first to last place', (total) => {
	const ranks = Array.from({ length: 141 }, (_, step) => rankAtShare(step / 100 - 0.2, total))
	expect([ranks[0], ranks.at(-1)]).toEqual([1, total])
	expect(ranks).toEqual([...ranks].sort((a, b) => a - b))
})

test('a finger on a mark gets that rank', () => {
	const marks = marksOf(1_000_000)
	expect(marks).toEqual([1, 30, 100, 300, 1000, 3000, 10_000, 30_000, 100_000, 300_000])
	expect(marks.map((mark) => rankAtShare(shareOfRank(mark, 1_000_000), 1_000_000))).toEqual(marks)
})

test('no mark crowds last place', () => {
	expect(marksOf(1010)).toEqual([1, 30, 100, 300])
})
