import { iso31661 } from 'iso-3166/1.js'
import { iso31662 } from 'iso-3166/2.js'

export interface Region {
	code: string
	/** As ISO spells it, which may be unfamiliar: "Aiti" for Aichi. */
	name: string
}

// Kosovo has no assigned code; XK is the one in common use.
export const COUNTRY_CODES: readonly string[] = [...iso31661.map(({ alpha2 }) => alpha2), 'XK']

// The data lists some 200 councils beside these, too small to make a ranking.
const UK_NATIONS = ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS']

// It also keeps Denmark's abolished counties and Luxembourg's districts, which repeat names.
const ABOLISHED = /^(DK-\d{3}|LU-[DGL])$/

const regionsByCountry = new Map<string, Region[]>(COUNTRY_CODES.map((code) => [code, []]))
for (const { code, name, parent } of iso31662) {
	if (ABOLISHED.test(code)) continue
	if (parent !== 'GB' || UK_NATIONS.includes(code))
		regionsByCountry.get(parent)?.push({ code, name })
}

export function isCountry(code: string): boolean {
	return regionsByCountry.has(code)
}

/** The top-level ISO 3166-2 subdivisions; empty for a country that has none. */
export function regionsOf(country: string): readonly Region[] {
	return regionsByCountry.get(country) ?? []
}

export function isRegionOf(country: string, region: string): boolean {
	const regions = regionsOf(country)
	return regions.length === 0 ? region === '' : regions.some(({ code }) => code === region)
}
