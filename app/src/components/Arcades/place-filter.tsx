import { regionsOf } from '@rhythm/core/rules/places'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { FilterButton, IconButton, XStack } from '@/components/common'
import { CountryPicker, RegionPicker } from '@/components/Places/place-pickers'
import { useFormat } from '@/locales/format'
import { EVERYWHERE, useArcadePlace } from '@/stores/arcade-place'

export function PlaceFilter(): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const me = useMe().data
	const { country, region } = useArcadePlace()
	const [picking, setPicking] = useState<'country' | 'region'>()
	const close = (): void => setPicking(undefined)
	return (
		<XStack paddingHorizontal='$sm'>
			<XStack flex={1} flexWrap='wrap'>
				<FilterButton
					opens
					testID='arcade-country'
					icon='earth'
					label={country ? format.country(country) : t('compete.arcades.anyCountry')}
					active={country !== undefined}
					onPress={() => setPicking('country')}
				/>
				<CountryPicker
					open={picking === 'country'}
					onClose={close}
					first={me?.country}
					value={country}
					onChoose={(chosen) =>
						useArcadePlace.setState({ ...EVERYWHERE, country: chosen })
					}
				/>
				{country !== undefined && regionsOf(country).length > 0 && (
					<>
						<FilterButton
							opens
							testID='arcade-region'
							icon='map-marker-outline'
							label={format.region(region ?? '') ?? t('compete.arcades.anyRegion')}
							active={region !== undefined}
							onPress={() => setPicking('region')}
						/>
						<RegionPicker
							open={picking === 'region'}
							onClose={close}
							country={country}
							first={me?.region}
							anyLabel={t('compete.arcades.anyRegion')}
							value={region ?? ''}
							onChoose={(chosen) =>
								useArcadePlace.setState({ region: chosen || undefined })
							}
						/>
					</>
				)}
			</XStack>
			{country !== undefined && (
				<IconButton
					testID='arcade-everywhere'
					icon='close'
					tone='muted'
					label={t('compete.arcades.clearPlace')}
					onPress={() => useArcadePlace.setState(EVERYWHERE)}
				/>
			)}
		</XStack>
	)
}
