import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Json } from './json'
import { JsonCache } from './json-cache'

test('JSON made of parts is the JSON of the whole', () => {
	const items = fc.array(fc.record({ text: fc.string({ unit: 'binary' }) }))
	fc.assert(
		fc.property(items, fc.string(), fc.jsonValue(), (rows, text, other) => {
			const name = `field ${text}`
			const json = Json.array(rows.map((row) => Json.of(row)))
			const parts = Json.object({ gone: undefined, json, [name]: other, again: json })
			const whole = { gone: undefined, json: rows, [name]: other, again: rows }
			expect(parts.bytes.toString()).toBe(JSON.stringify(whole))
			for (const more of [{}, { [`more ${name}`]: rows }])
				expect(parts.with(more).bytes.toString()).toBe(
					JSON.stringify({ ...more, ...whole }),
				)
		}),
		{ seed: 1 },
	)
})

test('a part of the wrong type does not compile', () => {
	// @ts-expect-error The rows should be numbers.
	const json = Json.object<{ rows: number[] }>({ rows: Json.of(['one']) })
	expect(json.bytes.toString()).toBe('{"rows":["one"]}')
})

test('a cached value is given only at its version, and while it is young', () => {
	let now = 5000
	const clock = { now: () => new Date(now) }
	const cache = new JsonCache<number[]>({ maxBytes: 100, expiry: { clock, afterMs: 900 } })
	cache.set('top', 'v1', [1], new Date(4500))
	expect(cache.get('top', 'v1')?.json.bytes.toString()).toBe('[1]')
	expect(cache.get('top', 'v2')).toBeUndefined()
	for (now of [5401, 3000]) expect(cache.get('top', 'v1')).toBeUndefined()
})
