import type { Locale } from 'date-fns'
import { enUS } from 'date-fns/locale/en-US'
import enCountries from 'i18n-iso-countries/langs/en.json'
import { en } from './en'

export interface Language {
	catalogue: typeof en
	dates: Locale
	/** By ISO code: the name, or the several names that a country goes by. */
	countries: Record<string, string | string[]>
}

export const LANGUAGES = {
	en: { catalogue: en, dates: enUS, countries: enCountries.countries },
} satisfies Record<string, Language>

export type LanguageTag = keyof typeof LANGUAGES
