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
	expect(shown(page(1, 1, 'abc'), page(2, 3, 'dbe'))).not.toMatch(/b.*b/)
	expect(shown(page(1, 11, 'abc'), page(2, 13, 'dbe'))).toBe('10a 11b 12c 13d 14e')
})

test('a player who rose into the page above is not shown again', () => {
	expect(shown(page(2, 11, 'aeb'), page(1, 13, 'cde'))).toBe('11a 12b 13c 14d 15e')
})

test('older pages are counted on from the newest, in either direction', () => {
	expect(shown(page(1, 501, 'ab'), page(2, 510, 'cd'))).toBe('508a 509b 510c 511d')
	expect(shown(page(2, 509, 'ab'), page(1, 503, 'cd'))).toBe('509a 510b 511c 512d')
})

test('counting never moves first place, nor goes beyond either end', () => {
	expect(shown(page(1, 1, 'ab'), page(2, 4, 'cd'))).toBe('1a 2b 4c 5d')
	expect(shown(page(1, 2, 'ab'), page(2, 2, 'cd'))).not.toContain('0a')
	expect(shown(page(2, 8, 'ab', 10), page(1, 9, 'cd', 10))).not.toContain('11d')
})

test('the total and your standing come from the newest page', () => {
	const pages = [page(1, 1, 'a', 7), page(3, 2, 'b', 9), page(2, 3, 'c', 8)]
	expect(joinPages({ pages })).toMatchObject({ total: 9, me: { rank: 3 } })
})

test('an empty list has no rows', () => {
	expect(joinPages({ pages: [page(1, 1, '', 0)] })).toMatchObject({ total: 0, rows: [] })
})
