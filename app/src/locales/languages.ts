import type { Locale } from 'date-fns'
import { enUS } from 'date-fns/locale/en-US'
import { en } from './en'
import { enCountries } from './en/countries'

export interface Language {
	catalogue: typeof en
	dates: Locale
	/** By ISO code. A country is shown by its `everyday` name, or else by the first of `all`. */
	countries: { everyday: Record<string, string>; all: Record<string, string | string[]> }
}

export const LANGUAGES = {
	en: { catalogue: en, dates: enUS, countries: enCountries },
} satisfies Record<string, Language>

export type LanguageTag = keyof typeof LANGUAGES
