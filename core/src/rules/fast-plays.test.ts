import fc from 'fast-check'
import { expect, test } from 'vitest'
import { findFastPlays } from './fast-plays'

/** Perfect plays of 102-second songs on one device, unless `detailsOf` says otherwise. */
function playsEvery(seconds, count, detailsOf = (_index) => ({})) {
	return Array.from({ length: count }, (_, index) => ({
		deviceId: 'pad',
		endedAt: index * seconds * 1000,
		score: 1_000_000,
		songSeconds: 102,
		...detailsOf(index),
	}))
}

const judgeLast = (plays) => findFastPlays(plays, plays.at(-1))

test('five perfect plays in a fifth of a second are impossible, on one device or five', () => {
	const seen = { plays: 5, seconds: 0.2, songSeconds: 510 }
	expect(judgeLast(playsEvery(0.05, 5))).toEqual(seen)
	expect(judgeLast(playsEvery(0.05, 5, (index) => ({ deviceId: `${index}` })))).toEqual(seen)
})

test('a run is found from its first play too, and leaves out the honest plays before it', () => {
	const run = playsEvery(0, 4)
	const plays = [...playsEvery(120, 3, (index) => ({ endedAt: (index - 3) * 120_000 })), ...run]
	expect(findFastPlays(plays, run[0])).toMatchObject({ plays: 4, seconds: 0 })
})

test('a steady pace above double speed is found in the end', () => {
	expect(judgeLast(playsEvery(51, 20))).toBeUndefined()
	expect(judgeLast(playsEvery(40, 4))).toBeUndefined()
	expect(judgeLast(playsEvery(40, 20))).toMatchObject({ plays: 20 })
})

test('two plays that arrive together are not suspect, however long their songs', () => {
	expect(judgeLast(playsEvery(0, 2, () => ({ songSeconds: 900 })))).toBeUndefined()
})

test('nothing that can be played on two devices, at up to double speed, is suspect', () => {
	const song = fc.record({
		songSeconds: fc.integer({ min: 0, max: 1800 }),
		score: fc.integer({ min: 0, max: 1_000_000 }),
		pause: fc.constantFrom(0, 0, 0, 5, 600),
	})
	const evening = fc.array(song, { maxLength: 10 })
	fc.assert(
		fc.property(evening, evening, (...evenings) => {
			const plays = evenings
				.flatMap((songs, device) => {
					let endedAt = 0
					return songs.map(({ pause, ...played }) => {
						// The song is failed at the very note that gives this score.
						endedAt += (pause + (played.songSeconds * played.score) / 2e6) * 1000
						return { ...played, endedAt, deviceId: `${device}` }
					})
				})
				.sort((a, b) => a.endedAt - b.endedAt)
			for (const play of plays) expect(findFastPlays(plays, play)).toBeUndefined()
		}),
		{ seed: 1 },
	)
})
