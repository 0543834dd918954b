import official from 'i18n-iso-countries/langs/en.json'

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

export const enCountries = { everyday: EVERYDAY, all: official.countries }
