import { FIELD_PROBLEMS, type FieldProblem } from '@rhythm/core/contract/field-problems'
import { enUS as dates } from 'date-fns/locale/en-US'
import official from 'i18n-iso-countries/langs/en.json'
import { regionFirst, THOUSANDS, type Language } from '../language'
import { text } from './text'

/** Where the list's first name for a country is not the one that people say. */
const EVERYDAY = {
	CI: "Côte d'Ivoire",
	CN: 'China',
	CZ: 'Czechia',
	FM: 'Micronesia',
	GM: 'Gambia',
	IR: 'Iran',
	LA: 'Laos',
	MD: 'Moldova',
	MK: 'North Macedonia',
	PS: 'Palestine',
	RU: 'Russia',
	SY: 'Syria',
	TW: 'Taiwan',
	TZ: 'Tanzania',
	US: 'United States',
}

const fieldProblems: Record<FieldProblem, string> = FIELD_PROBLEMS

/** Its keys type `t()`. */
export const catalogue = { ...text, fieldProblems }

export const en: Language = {
	catalogue,
	dates,
	dateTime: 'PP, HH:mm',
	countries: { everyday: EVERYDAY, all: official.countries },
	place: regionFirst,
	units: THOUSANDS,
}
