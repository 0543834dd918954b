import { es as dates } from 'date-fns/locale/es'
import official from 'i18n-iso-countries/langs/es.json'
import { regionFirst, THOUSANDS, type Language } from '../language'
import { text } from './text'

const EVERYDAY = {
	BN: 'Brunéi',
	CD: 'RD del Congo',
	KP: 'Corea del Norte',
	KR: 'Corea del Sur',
	LA: 'Laos',
	SY: 'Siria',
}

export const es: Language = {
	catalogue: text,
	dates,
	dateTime: 'PP, HH:mm',
	countries: { everyday: EVERYDAY, all: official.countries },
	place: regionFirst,
	units: THOUSANDS,
}
