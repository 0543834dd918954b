import { COUNTRY_CODES, regionsOf } from '@rhythm/core/rules/places'
import { formatOf } from './format'
import { LANGUAGE_TAGS } from './languages'

test.each(LANGUAGE_TAGS)('no two countries, or regions of one, share a name in %s', (tag) => {
	const { country, region } = formatOf(tag)
	expect(COUNTRY_CODES.filter((code) => country(code) === code)).toEqual([])
	expect(new Set(COUNTRY_CODES.map(country)).size).toBe(COUNTRY_CODES.length)
	const regions = COUNTRY_CODES.flatMap(regionsOf).map(
		({ code }) => `${code.slice(0, 2)} ${region(code)}`,
	)
	expect(regions.filter((name, index) => regions.indexOf(name) !== index)).toEqual([])
})

test('names regions as people do', () => {
	const named = (tag) => ['JP-23', 'DE-BY', 'ES-RI', 'MX-MEX'].map(formatOf(tag).region)
	expect(named('en')).toEqual(['Aichi', 'Bavaria', 'La Rioja', 'Mexico State'])
	expect(named('ja')).toEqual(['愛知県', 'バイエルン自由州', 'ラ・リオハ州', 'メヒコ州'])
	expect(named('es')).toEqual(['Aichi', 'Baviera', 'La Rioja', 'Estado de México'])
	expect(['AR-B', 'AR-C'].map(formatOf('es').region)).toEqual([
		'Provincia de Buenos Aires',
		'Buenos Aires',
	])
	expect(['', 'JP-99'].map(formatOf('ja').region)).toEqual([undefined, undefined])
})

test('names countries by their everyday names', () => {
	const { country } = formatOf('en')
	expect(['US', 'GB', 'CN', 'TW'].map(country)).toEqual([
		'United States',
		'United Kingdom',
		'China',
		'Taiwan',
	])
})

test('writes figures and times', () => {
	const { number, rating, duration, utcDay, relative, place } = formatOf('en')
	expect(number(1_000_000)).toBe('1,000,000')
	expect(rating(12.34)).toBe('12.3400')
	expect(duration(125)).toBe('2:05')
	expect(utcDay('2026-03-01T00:00:00.000Z')).toBe('Mar 1, 2026')
	expect(relative('2026-03-01T09:10:00Z', Date.parse('2026-03-01T13:00:00Z'))).toBe('3 hours ago')
	expect([place('US', 'US-CA'), place('HK', '')]).toEqual([
		'California, United States',
		'Hong Kong',
	])
})

test.each([
	['ja', ['1,000,000', '12.3400', '2026/03/01', '3時間前', '日本 東京都']],
	['es', ['1.000.000', '12,3400', '1 mar 2026', 'hace 3 horas', 'Tokio, Japón']],
])('writes them in %s', (tag, written) => {
	const { number, rating, utcDay, relative, place } = formatOf(tag)
	expect([
		number(1_000_000),
		rating(12.34),
		utcDay('2026-03-01T00:00:00.000Z'),
		relative('2026-03-01T09:10:00Z', Date.parse('2026-03-01T13:00:00Z')),
		place('JP', 'JP-13'),
	]).toEqual(written)
})

test.each([
	['en', ['999', '1.2K', '12K', '1M']],
	['ja', ['999', '1299', '1.2万', '100万']],
	['es', ['999', '1,2K', '12K', '1M']],
])('shortens numbers in %s, never rounding up', (tag, written) => {
	expect([999, 1299, 12_999, 1_000_000].map(formatOf(tag).short)).toEqual(written)
})

test("another player's day is never one that is still to come", () => {
	jest.useFakeTimers({ now: new Date(2027, 0, 5, 19) })
	const { utcDay } = formatOf('en')
	const shown = ['2027-01-06T00:00:00.000Z', '2027-01-04T00:00:00.000Z'].map(utcDay)
	jest.useRealTimers()
	expect(shown).toEqual(['Jan 5, 2027', 'Jan 4, 2027'])
})
