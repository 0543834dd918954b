import { SOURCES, type Source } from '@rhythm/core/contract/library'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceRow, FilterButton, Sheet } from '@/components/common'

interface SourceFilterProps {
	source: Source | undefined
	onChange: (source: Source | undefined) => void
}

export function SourceFilter({ source, onChange }: SourceFilterProps): ReactElement {
	const { t } = useTranslation()
	const [open, setOpen] = useState(false)
	const title = t('songs.source.title')

	function choose(chosen: Source | undefined): void {
		onChange(chosen)
		setOpen(false)
	}

	return (
		<>
			<FilterButton
				opens
				testID='filter-source'
				icon='account-music-outline'
				active={source !== undefined}
				label={source ? t(`songs.source.${source}`) : title}
				onPress={() => setOpen(true)}
			/>
			<Sheet open={open} testID='source-sheet' title={title} onClose={() => setOpen(false)}>
				{[undefined, ...SOURCES].map((choice) => (
					<ChoiceRow
						key={choice ?? 'any'}
						testID={`source-${choice ?? 'any'}`}
						title={t(`songs.source.${choice ?? 'any'}`)}
						selected={choice === source}
						onPress={() => choose(choice)}
					/>
				))}
			</Sheet>
		</>
	)
}
