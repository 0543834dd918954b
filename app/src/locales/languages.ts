import type { Locale } from 'date-fns'
import { enUS } from 'date-fns/locale/en-US'
import { es as esDates } from 'date-fns/locale/es'
import { ja as jaDates } from 'date-fns/locale/ja'
import type { Catalogue } from './catalogue'
import { en } from './en'
import { enCountries } from './en/countries'
import { es } from './es'
import { esCountries } from './es/countries'
import { ja } from './ja'
import { jaCountries } from './ja/countries'

export const LANGUAGE_TAGS = ['en', 'ja', 'es'] as const
export type LanguageTag = (typeof LANGUAGE_TAGS)[number]

interface Language {
	/** In the language itself, so that a player finds it from any other. */
	name: string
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

const THOUSANDS: Language['units'] = [
	[1e6, 'M'],
	[1e3, 'K'],
]

const regionFirst = (region: string, country: string): string => `${region}, ${country}`

export const LANGUAGES: Record<LanguageTag, Language> = {
	en: {
		name: 'English',
		catalogue: en,
		dates: enUS,
		dateTime: 'PP, HH:mm',
		countries: enCountries,
		place: regionFirst,
		units: THOUSANDS,
	},
	ja: {
		name: '日本語',
		catalogue: ja,
		dates: jaDates,
		dateTime: 'PP HH:mm',
		countries: jaCountries,
		place: (region, country) => `${country} ${region}`,
		units: [[1e4, '万']],
	},
	es: {
		name: 'Español',
		catalogue: es,
		dates: esDates,
		dateTime: 'PP, HH:mm',
		countries: esCountries,
		place: regionFirst,
		units: THOUSANDS,
	},
}
