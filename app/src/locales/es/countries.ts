import official from 'i18n-iso-countries/langs/es.json'

const EVERYDAY = {
	BN: 'Brunéi',
	CD: 'RD del Congo',
	KP: 'Corea del Norte',
	KR: 'Corea del Sur',
	LA: 'Laos',
	SY: 'Siria',
}

export const esCountries = { everyday: EVERYDAY, all: official.countries }
