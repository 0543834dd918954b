import { ARTWORK_INK, artworkOf } from './artwork'
import { PALETTES } from './palettes'

const INKS = [
	'color',
	'muted',
	'primary',
	'success',
	'warning',
	'danger',
	'azure',
	'gold',
	'silver',
	'bronze',
] as const

/** As WCAG 2 defines it. */
function contrast(...colours: [string, string]) {
	const luminances = colours.map((hex) =>
		[0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
			const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255
			return (
				sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
			)
		}, 0.05),
	)
	return Math.max(...luminances) / Math.min(...luminances)
}

test.each(Object.entries(PALETTES))('text in the %s theme reaches 4.5:1', (_, palette) => {
	const tooFaint = INKS.flatMap((ink) =>
		(['background', 'surface', 'onPrimary'] as const)
			.filter((ground) => contrast(palette[ink], palette[ground]) < 4.5)
			.map((ground) => `${ink} with ${ground}`),
	)
	expect(tooFaint).toEqual([])
})

test('an initial can be read on every generated avatar', () => {
	for (let id = 0; id < 100; id++) {
		expect(contrast(ARTWORK_INK, artworkOf(String(id)).ground)).toBeGreaterThan(4.5)
	}
})
