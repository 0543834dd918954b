import { expect, test } from 'vitest'
import { isCountry, isRegionOf, regionsOf } from './places'
import { topLevelRegion } from './subdivisions'

test('the United Kingdom is its four nations', () => {
	const codes = regionsOf('GB').map(({ code }) => code)
	expect(codes.sort()).toEqual(['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS'])
})

test('a region is top-level, in its own country, and empty only where there is none', () => {
	expect(isRegionOf('US', 'US-CA')).toBe(true)
	expect(isRegionOf('JP', 'US-CA')).toBe(false)
	expect(isRegionOf('ES', 'ES-M')).toBe(false)
	expect(isRegionOf('US', '')).toBe(false)
	expect(isRegionOf('HK', '')).toBe(true)
	expect(isRegionOf('DK', 'DK-015')).toBe(false)
})

test('Kosovo is a country and a made-up code is not', () => {
	expect([isCountry('XK'), isCountry('ZZ')]).toEqual([true, false])
})

test.each([
	['GB-LND', 'GB-ENG'],
	['GB-EDH', 'GB-SCT'],
	['GB-CRF', 'GB-WLS'],
	['GB-BFS', 'GB-NIR'],
	['GB-SCT', 'GB-SCT'],
	['FR-75', 'FR-IDF'],
	['FR-67', 'FR-GES'],
	['US-CA', 'US-CA'],
	['US-ZZ', 'US-ZZ'],
])('%s lies in %s', (code, region) => {
	expect(topLevelRegion(code)).toBe(region)
})
