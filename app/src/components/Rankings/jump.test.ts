import { startFor, typedRank } from './jump'

test.each(['1200', ' #1,200 ', '1 200', '1.200', '＃１２００'])('%s is rank 1,200', (text) => {
	expect(typedRank(text)).toBe(1200)
})

test.each(['', '#', 'dj 1200', '-3', '1e3', '0', '1.5', '1,5', '12.34', '20.6999', '1,200.500'])(
	'"%s" is no rank',
	(text) => {
		expect(typedRank(text)).toBeNull()
	},
)

test('a jump starts half a page above its target, or at the top', () => {
	expect(startFor({ rank: 500 }, 'me')).toEqual({ rank: 475 })
	expect(startFor({ rank: 500, playerId: 'me' }, 'me')).toEqual({ around: 'me' })
	expect(startFor({ rank: 26 }, 'me')).toEqual({})
})
