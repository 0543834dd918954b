import { dehydrate, QueryClient } from '@tanstack/react-query'
import { MAX_SAVED_CHARACTERS, serializeCache } from './saved-cache'

const DAY = 24 * 60 * 60 * 1000
const NOW = 100 * DAY

function saved(answers: Record<string, { data: unknown; age: number }>) {
	const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
	for (const [key, { data, age }] of Object.entries(answers)) {
		client.setQueryData([key], data, { updatedAt: NOW - age })
	}
	const text = serializeCache({ buster: '', timestamp: NOW, clientState: dehydrate(client) })
	const { queries } = JSON.parse(text).clientState as ReturnType<typeof dehydrate>
	return Object.fromEntries(queries.map((query) => [query.queryKey[0], query.state.data]))
}

test('keeps an answer for weeks, and not for ever', () => {
	expect(saved({ recent: { data: 1, age: 27 * DAY }, old: { data: 2, age: 29 * DAY } })).toEqual({
		recent: 1,
	})
})

test('drops the oldest answers when there is no more room', () => {
	const data = 'x'.repeat(MAX_SAVED_CHARACTERS * 0.4)
	const kept = saved({
		oldest: { data, age: 3 },
		newest: { data, age: 1 },
		middle: { data, age: 2 },
	})
	expect(Object.keys(kept)).toEqual(['newest', 'middle'])
})

test('keeps only the first pages of a long list', () => {
	const data = { pages: ['a', 'b', 'c'], pageParams: [null, 'after a', 'after b'] }
	expect(saved({ list: { data, age: 0 } }).list).toEqual({
		pages: ['a', 'b'],
		pageParams: [null, 'after a'],
	})
})
