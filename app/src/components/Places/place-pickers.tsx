import { COUNTRY_CODES, regionsOf } from '@rhythm/core/rules/places'
import { foldForSearch } from '@rhythm/core/rules/text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Flag, PickerSheet, type PickerOption, type PickerSheetProps } from '@/components/common'
import { formatOf, useFormat } from '@/locales/format'

interface PlacePickerProps extends Pick<
	PickerSheetProps,
	'open' | 'onClose' | 'value' | 'onChoose'
> {
	/** The code to list first: the player's own. */
	first?: string
	/** A second line for a code, such as its number of players. */
	detailOf?: (code: string) => string | undefined
	/** Heavier codes come first. Equal ones go by name. */
	weights?: Map<string, number>
}

const STARTS_WITH_KANJI = /^[\u4e00-\u9fff]/

/** Kanji have no alphabet. They go last, by code, which lists Japan from north to south. */
function sortKey({ label, value }: PickerOption): string {
	return STARTS_WITH_KANJI.test(label) ? `\uffff${value}` : foldForSearch(label)
}

function arranged(
	options: PickerOption[],
	{ first, detailOf, weights }: PlacePickerProps,
): PickerOption[] {
	return options
		.map((option) => ({
			...option,
			detail: detailOf?.(option.value),
			weight: option.value === first ? Infinity : (weights?.get(option.value) ?? 0),
			order: sortKey(option),
		}))
		.sort((a, b) => b.weight - a.weight || (a.order < b.order ? -1 : 1))
}

export function CountryPicker(props: PlacePickerProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const options = COUNTRY_CODES.map((code) => ({
		value: code,
		label: format.country(code),
		aliases: [code, ...format.countryNames(code), formatOf('en').country(code)],
		leading: <Flag large country={code} />,
	}))
	return (
		<PickerSheet
			testID='country-picker'
			title={t('common.chooseCountry')}
			options={arranged(options, props)}
			{...props}
		/>
	)
}

interface RegionPickerProps extends PlacePickerProps {
	country: string
	/** Heads the list with a choice of no region, whose value is empty. */
	anyLabel?: string
}

export function RegionPicker(props: RegionPickerProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const options = regionsOf(props.country).map(({ code, name }) => ({
		value: code,
		label: format.region(code) ?? name,
		aliases: [formatOf('en').region(code) ?? name, name, code, code.slice(3)],
	}))
	const anyRegion = props.anyLabel === undefined ? [] : [{ value: '', label: props.anyLabel }]
	return (
		<PickerSheet
			testID='region-picker'
			title={t('common.chooseRegion')}
			subtitle={format.country(props.country)}
			options={[...anyRegion, ...arranged(options, props)]}
			{...props}
		/>
	)
}
