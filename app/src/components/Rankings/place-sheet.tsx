import type { Board } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlaceCounts } from '@/api/queries/rankings'
import { CountryPicker, RegionPicker } from '@/components/Places/place-pickers'
import { useFormat } from '@/locales/format'
import { isSamePlace, setRankingFilters, type Place } from '@/stores/ranking-filters'

interface PlaceSheetProps {
	kind: 'country' | 'region'
	board: Board
	place: Place
	home: Place
	onClose: () => void
}

/** Any country, or any region of the chosen one, those with the most ranked players first. */
export function PlaceSheet({ kind, board, place, home, onClose }: PlaceSheetProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const counts = usePlaceCounts(board, kind === 'region' ? place.country : undefined).data

	function detailOf(code: string): string | undefined {
		const count = counts?.get(code) ?? 0
		return counts && t('rankings.players', { count, number: format.number(count) })
	}

	function open({ country, region }: Place): void {
		const chosen = { country, region, home: { country: home.country, region: home.region } }
		setRankingFilters({ scope: kind, place: isSamePlace(chosen, home) ? null : chosen })
	}

	const picker = {
		open: true,
		onClose,
		detailOf,
		weights: counts,
		first: home[kind],
		value: place[kind],
	}
	return kind === 'country' ? (
		<CountryPicker
			{...picker}
			onChoose={(country) => open(country === home.country ? home : { country, region: '' })}
		/>
	) : (
		<RegionPicker
			{...picker}
			country={place.country}
			onChoose={(region) => open({ country: place.country, region })}
		/>
	)
}
