import fc from 'fast-check'
import { expect, test } from 'vitest'
import { drawBracket, isBye, placingsOf, settleBracket } from './bracket'

const SIZES = [...Array.from({ length: 129 }, (_, index) => index + 2), 513, 1023, 1024]
const seedsUpTo = (count) => Array.from({ length: count }, (_, index) => index + 1)
const seatsOf = (match) => [match.seedA, match.seedB].filter(Boolean)

/** Plays a round at a time, with `choose` naming each winner. */
function playOut(drawn, choose, absent = new Set<number>()) {
	let matches = settleBracket(drawn, absent)
	for (let round = 1; round <= drawn.at(-1).round; round++) {
		const decided = matches.map((match) =>
			match.round === round && !match.winnerSeed
				? { ...match, winnerSeed: choose(match) }
				: match,
		)
		matches = settleBracket(decided, absent)
	}
	return matches
}

const favourite = (match) => Math.min(...seatsOf(match))

test('eight seeds are drawn in the standard order', () => {
	expect(drawBracket(8).slice(0, 4).map(seatsOf)).toEqual([
		[1, 8],
		[4, 5],
		[2, 7],
		[3, 6],
	])
})

test.each(SIZES)(
	'%i entrants: the top seeds get the byes and meet as late as possible',
	(count) => {
		const drawn = drawBracket(count)
		const size = drawn.length + 1
		expect(size >= count && size < 2 * count && Number.isInteger(Math.log2(size))).toBe(true)
		const seated = drawn.filter(({ round }) => round === 1).flatMap(seatsOf)
		expect(seated.sort((a, b) => a - b)).toEqual(seedsUpTo(count))

		const byes = drawn.filter(isBye).map(({ winnerSeed }) => winnerSeed)
		expect(byes.sort((a, b) => a - b)).toEqual(seedsUpTo(size - count))
		const waiting = drawn.filter(({ round }) => round === 2).flatMap(seatsOf)
		expect(waiting.sort((a, b) => a - b)).toEqual(byes)

		// While favourites win, seed s meets the worst seed that is left.
		for (const match of playOut(drawn, favourite).filter((each) => !isBye(each)))
			expect(match.seedA + match.seedB).toBe(size / 2 ** (match.round - 1) + 1)
	},
)

test.each(SIZES)('%i entrants: any results and any leavers end in one champion', (count) => {
	const leavers = fc.uniqueArray(fc.integer({ min: 1, max: count }), { maxLength: count - 1 })
	fc.assert(
		fc.property(fc.infiniteStream(fc.boolean()), leavers, (coins, left) => {
			const toss = (match) => (coins.next().value ? match.seedA : match.seedB)
			const matches = playOut(drawBracket(count), toss, new Set(left))
			expect(matches.filter((match) => !isBye(match))).toHaveLength(count - 1)
			expect(matches.every((match) => seatsOf(match).includes(match.winnerSeed))).toBe(true)
			expect(left).not.toContain(matches.at(-1).winnerSeed)

			const placings = [...placingsOf(matches).values()].sort((a, b) => a - b)
			expect(placings).toHaveLength(count)
			expect(placings.slice(0, 2)).toEqual([1, 2])
			expect(placings.every((placing) => placings.indexOf(placing) === placing - 1)).toBe(
				true,
			)
		}),
		{ seed: count, numRuns: 5 },
	)
})

test('a corrected winner clears the results on its path, and no others', () => {
	const [first, ...rest] = playOut(drawBracket(8), favourite)
	const matches = settleBracket([{ ...first, winnerSeed: 8 }, ...rest], new Set())
	expect(matches.map(({ winnerSeed }) => winnerSeed)).toEqual([8, 4, 2, 3, null, 2, null])
	expect(seatsOf(matches[4])).toEqual([8, 4])
})
