import type { FeedPlay } from '@rhythm/core/contract/activity'
import { joinPlays } from './join-plays'

const playsAt = (...seconds: number[]) =>
	seconds.map((at) => ({ id: `${at}`, playedAt: `2030-01-01T00:00:0${at}.000Z` }) as FeedPlay)

test('live plays take their places in time, and none shows twice', () => {
	const pages = [{ rows: playsAt(6, 4), next: null }]
	expect(joinPlays(pages, playsAt(7, 6, 5, 1))).toEqual([
		{ rows: playsAt(7, 6, 5, 4, 1), next: null },
	])
})

test('a play that belongs to a later page is left to it', () => {
	const later = { rows: playsAt(3), next: null }
	expect(joinPlays([{ rows: playsAt(6, 4), next: 'c' }, later], playsAt(7, 3))).toEqual([
		{ rows: playsAt(7, 6, 4), next: 'c' },
		later,
	])
})
