import { joinPages } from './join-pages'
import { REMEMBERED_ROWS, trailAfter } from './trail'

/** Each id is a player, whose rating follows from their rank. */
function page(firstRank, ids, extra = {}) {
	const rows = [...ids].map((id, index) => {
		const rank = firstRank + index
		return { rank, rating: -rank, player: { id } }
	})
	const cursors = { prev: `before ${firstRank}`, next: `after ${firstRank + rows.length - 1}` }
	return { fetchedAt: firstRank, total: 99, me: { rank: null }, rows, ...cursors, ...extra }
}

const shown = (...pages) => joinPages({ pages }).rows.map((row) => `${row.rank}${row.player.id}`)
const passedAB = trailAfter(undefined, [page(1, 'ab'), page(3, 'cd')], 'after 4')

test('a player who falls into the way of the scroll is not shown again', () => {
	expect(shown(page(3, 'cd'), page(5, 'eaf', { trail: passedAB }))).toEqual([
		'3c',
		'4d',
		'5e',
		'7f',
	])
})

test('nor one who rises into the way of a scroll upwards', () => {
	const trail = trailAfter(undefined, [page(5, 'ef'), page(7, 'gh')], 'before 5')
	expect(shown(page(3, 'hd', { trail, fetchedAt: 9 }), page(5, 'ef'))).toEqual(['4d', '5e', '6f'])
})

test('you, and whoever stood still, are always shown', () => {
	expect(shown(page(5, 'ea', { trail: passedAB, me: { rank: 6 } }))).toEqual(['5e', '6a'])
	expect(shown(page(1, 'ab', { trail: passedAB }))).toEqual(['1a', '2b'])
})

test('a refresh keeps the trail, and turning round starts a new one', () => {
	const pages = [page(3, 'cd'), page(5, 'ef')]
	const passed = (cursor) => [...trailAfter(passedAB, pages, cursor).ratings.keys()].join('')
	expect(['after 4', 'after 6', 'before 3'].map(passed)).toEqual(['ab', 'abcd', 'ef'])
})

test('the trail forgets its oldest rows', () => {
	const many = page(3, Array(REMEMBERED_ROWS).keys())
	const { ratings } = trailAfter(passedAB, [many], many.next)
	expect([ratings.size, ratings.has('b')]).toEqual([REMEMBERED_ROWS, false])
})
