import { regionName } from '@rhythm/core/rules/places'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { useSyncExternalStore } from 'react'
import { i18n } from '.'
import { LANGUAGES, type Language, type LanguageTag } from './languages'

type Instant = string | number | Date

const RATING_DECIMALS = 4

export interface Format {
	/** 1,234,567 */
	number: (value: number) => string
	/** 12.3400 */
	rating: (value: number) => string
	/** 0.0123 is 1.2%. */
	percent: (share: number) => string
	/** 125 is 2:05. */
	duration: (seconds: number) => string
	/** 14:05 */
	time: (at: Instant) => string
	date: (at: Instant) => string
	/** For a day that the server gives as its UTC start: the same day in every time zone. */
	utcDay: (at: string) => string
	dateTime: (at: Instant) => string
	/** "3 hours ago". Take `now` from `useNow`, so that it keeps ticking. */
	relative: (at: Instant, now: number) => string
	country: (code: string) => string
	/** Every name of a country, for searching: "UK" as well as "United Kingdom". */
	countryNames: (code: string) => string[]
	/** "California, United States", or the country alone. */
	place: (country: string, region?: string) => string
}

function createFormat(tag: string, { dates: locale, countries }: Language): Format {
	const whole = new Intl.NumberFormat(tag)
	const rating = new Intl.NumberFormat(tag, {
		minimumFractionDigits: RATING_DECIMALS,
		maximumFractionDigits: RATING_DECIMALS,
	})
	const percent = new Intl.NumberFormat(tag, { style: 'percent', maximumSignificantDigits: 2 })
	const countryNames = (code: string): string[] => [countries.all[code] ?? []].flat()
	const country = (code: string): string =>
		countries.everyday[code] ?? countryNames(code)[0] ?? code
	return {
		number: (value) => whole.format(value),
		rating: (value) => rating.format(value),
		percent: (share) => percent.format(share),
		duration: (seconds) =>
			`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
		time: (at) => format(at, 'HH:mm'),
		date: (at) => format(at, 'PP', { locale }),
		utcDay: (at) => format(`${at.slice(0, 10)}T12:00:00`, 'PP', { locale }),
		dateTime: (at) => format(at, 'PP, HH:mm', { locale }),
		relative: (at, now) =>
			formatDistanceStrict(at, now, { addSuffix: true, roundingMethod: 'floor', locale }),
		country,
		countryNames,
		place: (code, region = '') =>
			[regionName(region), country(code)].filter(Boolean).join(', '),
	}
}

const FORMATS = Object.fromEntries(
	Object.entries(LANGUAGES).map(([tag, language]) => [tag, createFormat(tag, language)]),
) as Record<LanguageTag, Format>

function onLanguageChange(listener: () => void): () => void {
	i18n.on('languageChanged', listener)
	return () => i18n.off('languageChanged', listener)
}

function currentFormat(): Format {
	return FORMATS[i18n.resolvedLanguage as LanguageTag]
}

/** Numbers, dates and place names in the current language. Cheap enough for every row. */
export function useFormat(): Format {
	return useSyncExternalStore(onLanguageChange, currentFormat)
}
