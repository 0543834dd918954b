import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { min } from 'date-fns/min'
import { useSyncExternalStore } from 'react'
import { getLocales } from 'react-native-localize'
import { i18n } from '.'
import { LANGUAGES, type LanguageTag } from './languages'
import { regionName } from './regions'

type Instant = string | number | Date

const RATING_DECIMALS = 4

export interface Format {
	/** 1,234,567 */
	number: (value: number) => string
	/** 12,345 is 12K, and 1,299 is 1.2K. */
	short: (value: number) => string
	/** 12.3400 */
	rating: (value: number) => string
	/** 0.0123 is 1.2%. */
	percent: (share: number) => string
	/** 125 is 2:05. */
	duration: (seconds: number) => string
	/** 14:05 */
	time: (at: Instant) => string
	date: (at: Instant) => string
	/**
	 * For a day that the server gives as its UTC start, as it does for other players' plays. West of
	 * Greenwich that day may be still to come, and then it shows as today.
	 */
	utcDay: (at: string) => string
	dateTime: (at: Instant) => string
	/** "3 hours ago". Take `now` from `useNow`, so that it keeps ticking. */
	relative: (at: Instant, now: number) => string
	country: (code: string) => string
	/** Every name of a country, for searching: "UK" as well as "United Kingdom". */
	countryNames: (code: string) => string[]
	/** Undefined for a code that is no region, such as the empty one. */
	region: (code: string) => string | undefined
	/** "California, United States", or the country alone. */
	place: (country: string, region?: string) => string
}

function createFormat(language: LanguageTag): Format {
	const { dates: locale, dateTime, countries, place, units } = LANGUAGES[language].load()
	// Mexico writes 1,234.5 where Spain writes 1234,5, so the phone's own variety comes first.
	const tag =
		getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language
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
		short: (value) => {
			const [size, mark] = units.find(([unit]) => value >= unit) ?? []
			if (size === undefined) return String(value)
			const tenths = Math.floor((value * 10) / size)
			return whole.format(tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)) + mark
		},
		rating: (value) => rating.format(value),
		percent: (share) => percent.format(share),
		duration: (seconds) =>
			`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
		time: (at) => format(at, 'HH:mm'),
		date: (at) => format(at, 'PP', { locale }),
		utcDay: (at) => format(min([`${at.slice(0, 10)}T12:00:00`, Date.now()]), 'PP', { locale }),
		dateTime: (at) => format(at, dateTime, { locale }),
		relative: (at, now) =>
			formatDistanceStrict(at, now, { addSuffix: true, roundingMethod: 'floor', locale }),
		country,
		countryNames,
		region: (code) => regionName(language, code),
		place: (code, regionCode = '') => {
			const region = regionName(language, regionCode)
			return region === undefined ? country(code) : place(region, country(code))
		},
	}
}

const formats: Partial<Record<LanguageTag, Format>> = {}

/** Made on first use: a number format is slow to build on a phone. */
export function formatOf(language: LanguageTag): Format {
	formats[language] ??= createFormat(language)
	return formats[language]
}

function onLanguageChange(listener: () => void): () => void {
	i18n.on('languageChanged', listener)
	return () => i18n.off('languageChanged', listener)
}

export function currentFormat(): Format {
	return formatOf(i18n.resolvedLanguage as LanguageTag)
}

/** Numbers, dates and place names in the current language. Cheap enough for every row. */
export function useFormat(): Format {
	return useSyncExternalStore(onLanguageChange, currentFormat)
}
