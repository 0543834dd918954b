import { joinPages } from './join-pages'

/** Each letter is a player. */
function page(fetchedAt, firstRank, letters, total = 1000) {
	const rows = [...letters].map((id, index) => ({ rank: firstRank + index, player: { id } }))
	return { fetchedAt, total, rows, me: { rank: fetchedAt } }
}

const shown = (...pages) =>
	joinPages({ pages })
		.rows.map((row) => `${row.rank}${row.player.id}`)
		.join(' ')

test('a player who fell into the next page stays where they were first shown', () => {
	expect(shown(page(1, 11, 'abc'), page(2, 14, 'dbe'))).toBe('11a 12b 13c 14d 16e')
})

test('a player who rose into the page above is not shown again', () => {
	expect(shown(page(2, 10, 'aeb'), page(1, 13, 'cde'))).toBe('10a 12b 13c 14d 15e')
})

test('ranks stay as the server gave them, although the list moved between two pages', () => {
	expect(shown(page(1, 501, 'ab'), page(2, 510, 'cd'))).toBe('501a 502b 510c 511d')
	expect(shown(page(2, 509, 'ab'), page(1, 503, 'cd'))).toBe('509a 510b 503c 504d')
})

test('the total and your standing come from the newest page', () => {
	const pages = [page(1, 1, 'a', 7), page(3, 2, 'b', 9), page(2, 3, 'c', 8)]
	expect(joinPages({ pages })).toMatchObject({ total: 9, me: { rank: 3 } })
})

test('an empty list has no rows', () => {
	expect(joinPages({ pages: [page(1, 1, '', 0)] })).toMatchObject({ total: 0, rows: [] })
})
