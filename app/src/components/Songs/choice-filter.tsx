import { GAME_TYPES, type GameType } from '@rhythm/core/contract/fields'
import { SOURCES, type Source } from '@rhythm/core/contract/library'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceRow, FilterButton, Sheet, type IconName } from '@/components/common'

interface Chosen<Choice> {
	value: Choice | undefined
	onChange: (value: Choice | undefined) => void
}

interface ChoiceFilterProps<Choice> extends Chosen<Choice> {
	/** What its test ids are made from. */
	name: string
	icon: IconName
	title: string
	choices: readonly Choice[]
	/** Undefined is the choice that filters nothing. */
	labelOf: (choice: Choice | undefined) => string
}

function ChoiceFilter<Choice extends string>({
	name,
	icon,
	title,
	choices,
	labelOf,
	value,
	onChange,
}: ChoiceFilterProps<Choice>): ReactElement {
	const [open, setOpen] = useState(false)

	function choose(chosen: Choice | undefined): void {
		onChange(chosen)
		setOpen(false)
	}

	return (
		<>
			<FilterButton
				opens
				testID={`filter-${name}`}
				icon={icon}
				active={value !== undefined}
				label={value ? labelOf(value) : title}
				onPress={() => setOpen(true)}
			/>
			<Sheet
				open={open}
				testID={`${name}-sheet`}
				title={title}
				onClose={() => setOpen(false)}
			>
				{[undefined, ...choices].map((choice) => (
					<ChoiceRow
						key={choice ?? 'any'}
						testID={`${name}-${choice ?? 'any'}`}
						title={labelOf(choice)}
						selected={choice === value}
						onPress={() => choose(choice)}
					/>
				))}
			</Sheet>
		</>
	)
}

export function SourceFilter(chosen: Chosen<Source>): ReactElement {
	const { t } = useTranslation()
	return (
		<ChoiceFilter
			name='source'
			icon='account-music-outline'
			title={t('songs.source.title')}
			choices={SOURCES}
			labelOf={(source) => t(`songs.source.${source ?? 'any'}`)}
			{...chosen}
		/>
	)
}

export function GameTypeFilter(chosen: Chosen<GameType>): ReactElement {
	const { t } = useTranslation()
	return (
		<ChoiceFilter
			name='chart-type'
			icon='gamepad-variant-outline'
			title={t('songs.filters.gameType')}
			choices={GAME_TYPES}
			labelOf={(type) =>
				type ? t(`common.gameType.${type}`) : t('songs.filters.anyGameType')
			}
			{...chosen}
		/>
	)
}
