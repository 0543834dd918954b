import type { Locale } from 'date-fns'

/** Loose, because plural keys differ by language. A test holds each one against the English. */
interface Catalogue {
	[key: string]: string | Catalogue
}

export interface Language {
	catalogue: Catalogue
	dates: Locale
	/** A date-fns pattern. */
	dateTime: string
	/** By ISO code. A country is shown by its `everyday` name, or else by the first of `all`. */
	countries: { everyday: Record<string, string>; all: Record<string, string | string[]> }
	place: (region: string, country: string) => string
	/** For short numbers, largest first. Hermes on iOS has no compact notation. */
	units: [size: number, mark: string][]
}

export const THOUSANDS: Language['units'] = [
	[1e6, 'M'],
	[1e3, 'K'],
]

export const regionFirst = (region: string, country: string): string => `${region}, ${country}`
