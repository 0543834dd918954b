import { renderHook } from '@testing-library/react-native'
import { COUNTRY_CODES } from '@rhythm/core/rules/places'
import '.'
import { useFormat } from './format'

const format = () => renderHook(useFormat).result.current

test('names every country, by its everyday name', () => {
	const { country } = format()
	expect(COUNTRY_CODES.filter((code) => country(code) === code)).toEqual([])
	expect(new Set(COUNTRY_CODES.map(country)).size).toBe(COUNTRY_CODES.length)
	expect(['US', 'GB', 'CN', 'TW'].map(country)).toEqual([
		'United States',
		'United Kingdom',
		'China',
		'Taiwan',
	])
})

test('writes figures and times', () => {
	const { number, rating, duration, utcDay, relative, place } = format()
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
