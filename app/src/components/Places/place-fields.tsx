import { regionsOf } from '@rhythm/core/rules/places'
import { useState, type ReactElement } from 'react'
import { useController, type Control, type FieldError, type Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getCountry } from 'react-native-localize'
import { Flag, SelectField } from '@/components/common'
import { useFormat } from '@/locales/format'
import { CountryPicker, RegionPicker } from './place-pickers'

interface PlaceFieldsProps<Typed extends { country: string; region?: string }, Valid> {
	control: Control<Typed, unknown, Valid>
	hint?: string
}

/** The schema's words for an empty field are about ISO codes, which a picker's user never sees. */
function problemOf(
	{ field, fieldState }: { field: { value: unknown }; fieldState: { error?: FieldError } },
	missing: string,
): string | undefined {
	return fieldState.error && (field.value === '' ? missing : fieldState.error.message)
}

/** The `country` and `region` of a form. A country with no regions shows only the first. */
export function PlaceFields<Typed extends { country: string; region?: string }, Valid>({
	control,
	hint,
}: PlaceFieldsProps<Typed, Valid>): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const [picking, setPicking] = useState<'country' | 'region' | null>(null)
	const country = useController({ control, name: 'country' as Path<Typed> })
	const region = useController({ control, name: 'region' as Path<Typed> })
	const countryCode = country.field.value as string
	const regionCode = region.field.value as string

	function chooseCountry(code: string): void {
		if (code === countryCode) return
		country.field.onChange(code)
		region.field.onChange('')
	}

	return (
		<>
			<SelectField
				testID='country'
				label={t('common.country')}
				placeholder={t('common.chooseCountry')}
				value={countryCode && format.country(countryCode)}
				leading={countryCode !== '' && <Flag country={countryCode} />}
				hint={hint}
				problem={problemOf(country, t('common.countryMissing'))}
				onPress={() => setPicking('country')}
			/>
			{regionsOf(countryCode).length > 0 && (
				<SelectField
					testID='region'
					label={t('common.region')}
					placeholder={t('common.chooseRegion')}
					value={format.region(regionCode) ?? ''}
					problem={problemOf(region, t('common.regionMissing'))}
					onPress={() => setPicking('region')}
				/>
			)}
			<CountryPicker
				open={picking === 'country'}
				onClose={() => setPicking(null)}
				first={countryCode || getCountry()}
				value={countryCode}
				onChoose={chooseCountry}
			/>
			<RegionPicker
				open={picking === 'region'}
				onClose={() => setPicking(null)}
				country={countryCode}
				first={regionCode}
				value={regionCode}
				onChoose={region.field.onChange}
			/>
		</>
	)
}
