import { ja as dates } from 'date-fns/locale/ja'
import official from 'i18n-iso-countries/langs/ja.json'
import type { Language } from '../language'
import { text } from './text'

const EVERYDAY = {
	BN: 'ブルネイ',
	BO: 'ボリビア',
	CN: '中国',
	IR: 'イラン',
	KP: '北朝鮮',
	KR: '韓国',
	LA: 'ラオス',
	RU: 'ロシア',
	SY: 'シリア',
	US: 'アメリカ',
	VE: 'ベネズエラ',
}

export const ja: Language = {
	catalogue: text,
	dates,
	dateTime: 'PP HH:mm',
	countries: { everyday: EVERYDAY, all: official.countries },
	place: (region, country) => `${country} ${region}`,
	units: [[1e4, '万']],
}
