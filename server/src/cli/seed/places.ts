import { COUNTRY_CODES, regionsOf } from '@rhythm/core/rules/places'
import type { Random } from './random'

/** Players in each thousand. The rest are spread over every country. */
const PER_THOUSAND = {
	US: 240,
	JP: 160,
	KR: 80,
	BR: 50,
	MX: 45,
	GB: 40,
	DE: 35,
	FR: 35,
	CA: 30,
	CN: 30,
	PH: 20,
	ID: 20,
	AU: 15,
	CL: 15,
	ES: 15,
	PL: 15,
	RU: 15,
	TW: 15,
	IT: 10,
	TH: 10,
	AR: 8,
	FI: 8,
	NL: 8,
	SE: 8,
	CO: 5,
	PE: 5,
	SG: 5,
	NO: 4,
	NZ: 4,
	AT: 3,
	PT: 3,
	AE: 2,
	EG: 2,
	SA: 2,
}
const LOTS = Object.entries(PER_THOUSAND).flatMap(([country, count]) =>
	Array<string>(count).fill(country),
)

/** These come first in their countries' lists, where the skew puts the most players. */
const CROWDED_REGIONS = new Set(
	'US-CA US-NY US-TX JP-13 JP-27 KR-11 BR-SP MX-CMX GB-ENG DE-NW FR-IDF CA-ON AU-NSW'.split(' '),
)
const REGION_SKEW = 2.2

const REGIONS = new Map(
	COUNTRY_CODES.map((country) => [
		country,
		regionsOf(country)
			.map(({ code }) => code)
			.toSorted((a, b) => Number(CROWDED_REGIONS.has(b)) - Number(CROWDED_REGIONS.has(a))),
	]),
)

export function pickPlace(random: Random): { country: string; region: string } {
	const country = LOTS[random.between(0, 999)] ?? random.pick(COUNTRY_CODES)
	const regions = REGIONS.get(country)
	return { country, region: regions?.length ? random.pick(regions, REGION_SKEW) : '' }
}
