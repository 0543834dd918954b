import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterButton, Sheet, type IconName } from '@/components/common'
import {
	FULL_RANGES,
	setRange,
	useChartFilters,
	type Range,
	type RangeKind,
} from '@/stores/chart-filters'
import { RangeForm } from './range-form'
import { spanOf } from './use-song-facts'

const ICONS: Record<RangeKind, IconName> = {
	difficulty: 'signal-cellular-2',
	length: 'timer-outline',
	bpm: 'metronome',
}

export function RangeFilter({ kind }: { kind: RangeKind }): ReactElement {
	const { t } = useTranslation()
	const [open, setOpen] = useState(false)
	const range = useChartFilters((filters) => filters[kind])
	const full = FULL_RANGES[kind]
	const title = t(`songs.filters.${kind}`)
	const describe = ({ min, max }: Range): string =>
		t(`songs.filters.${kind}Value`, { range: max === full.max ? `${min}+` : spanOf(min, max) })

	function apply(chosen: Range): void {
		setRange(kind, chosen)
		setOpen(false)
	}

	return (
		<>
			<FilterButton
				opens
				testID={`filter-${kind}`}
				icon={ICONS[kind]}
				active={range !== undefined}
				label={range ? describe(range) : title}
				onPress={() => setOpen(true)}
			/>
			<Sheet
				open={open}
				testID='range-sheet'
				title={title}
				subtitle={t(`songs.filters.${kind}Hint`)}
				onClose={() => setOpen(false)}
			>
				<RangeForm range={range ?? full} full={full} onApply={apply} />
			</Sheet>
		</>
	)
}
