import { useTranslation } from 'react-i18next'

const THOUSAND = 1000
const MILLION = 1_000_000

/** 12,345 as "12K". Hermes on iOS has no compact notation. */
export function useShortNumber(): (value: number) => string {
	const { t } = useTranslation()
	const inUnits = (value: number, unit: number): number =>
		value < unit * 10 ? Math.floor((value * 10) / unit) / 10 : Math.floor(value / unit)
	return (value) => {
		if (value >= MILLION) return t('rankings.millions', { value: inUnits(value, MILLION) })
		if (value >= THOUSAND) return t('rankings.thousands', { value: inUnits(value, THOUSAND) })
		return String(value)
	}
}
