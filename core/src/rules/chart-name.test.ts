import { expect, test } from 'vitest'
import { englishChartName } from './chart-name'

test.each([
	['dance-single', 'Hard', null, 'Single · Hard 12'],
	['dance-double', 'challenge', null, 'Double · Challenge 12'],
	['pump-halfdouble', 'Edit', 'No bar', 'Pump Half-Double · Edit 12 (No bar)'],
	['kb7-single', null, null, 'KB7 Single 12'],
	['constructor', 'Easy', null, 'Constructor · Easy 12'],
	[null, 'Easy', null, 'Pad · Easy 12'],
	[null, null, null, 'Pad 12'],
])('names %s %s', (style, name, variant, expected) => {
	expect(englishChartName({ gameType: 'pad', difficulty: 12, style, name, variant })).toBe(
		expected,
	)
})
