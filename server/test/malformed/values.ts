import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { encodeCursor } from '#platform/cursor'

const TEXTS = [
	...['', ' ', '\0', 'abc\0def', '\ud800', 'abc\udfffdef', '\r\n', '\u202e\u200d\ufe0f'],
	...['%', '_%\\', "'", '"', '{a,"b}', '(*', '$1', '..', '__proto__', 'constructor', 'null'],
	...['x'.repeat(101), 'ﷺ'.repeat(99), '😀'.repeat(300), `e${'\u0301'.repeat(300)}`],
	...['9999999-0', '0-9999999', '1-99999999999', '00000000-0000-0000-0000-000000000000'],
]
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 1e308]
const DATES = [
	...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '0099-01-01T00:00:00Z'],
	...['1969-12-31T23:59:59Z', '2023-02-30T00:00:00Z', '9999-12-31T23:59:59.999-23:59'],
	...['+275760-09-13T00:00:00Z', 'infinity'],
]
const OTHER_TYPES: unknown[] = [
	null,
	undefined,
	true,
	[],
	[null],
	[[]],
	{},
	{ toString: 1, length: 1e9 },
]

/** Values at and past the edges of a type, with some of another type among them. */
export function badValue(type?: string): fc.Arbitrary<unknown> {
	const own = { integer: NUMBERS, number: NUMBERS, 'date-time': DATES }[type ?? ''] ?? TEXTS
	return fc.oneof(
		{ weight: 6, arbitrary: fc.constantFrom<unknown>(...own) },
		{ weight: 2, arbitrary: fc.constantFrom(...TEXTS, ...NUMBERS, ...DATES, ...OTHER_TYPES) },
		{ weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
	)
}

const id = randomUUID()

/** Each shape that a list's position takes, with each bad value in it. */
export const FORGED_CURSORS = [
	...NUMBERS.flatMap((number) => [number, [number, id], [number, '2024-01-01T00:00:00Z', id]]),
	...DATES.flatMap((date) => [
		[date, id],
		[1, date, id],
	]),
	...['\0', '\ud800', ''].flatMap((text) => [
		[text, id],
		[1, text],
	]),
	null,
].map(encodeCursor)
