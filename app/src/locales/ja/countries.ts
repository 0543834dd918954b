import official from 'i18n-iso-countries/langs/ja.json'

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

export const jaCountries = { everyday: EVERYDAY, all: official.countries }
