import { foldForSearch } from '@rhythm/core/rules/text'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './empty-state'
import { KEYBOARD_HABITS } from './keyboard-habits'
import { ChoiceRow } from './option-rows'
import { SearchField } from './search-field'
import { Sheet, type SheetProps } from './sheet'
import { useSheetParts } from './sheet-parts'
import { YStack } from './stacks'

export interface PickerOption {
	value: string
	label: string
	/** Other names that a search should find it by. */
	aliases?: string[]
	detail?: string
	leading?: ReactNode
}

interface OptionsProps {
	/** Each option gets `<testID>-<value>`. */
	testID: string
	options: PickerOption[]
	value: string | undefined
	onChoose: (value: string) => void
}

/** Ignores case and accents. A name that starts with the search comes before one that holds it. */
export function matchOptions(options: PickerOption[], search: string): PickerOption[] {
	const wanted = foldForSearch(search)
	if (wanted === '') return options
	const starting: PickerOption[] = []
	const holding: PickerOption[] = []
	for (const option of options) {
		const names = [option.label, ...(option.aliases ?? [])].map(foldForSearch)
		if (names.some((name) => name.startsWith(wanted))) starting.push(option)
		else if (names.some((name) => name.includes(wanted))) holding.push(option)
	}
	return [...starting, ...holding]
}

function Options({ testID, options, value, onChoose }: OptionsProps): ReactElement {
	const { t } = useTranslation()
	const { FlatList } = useSheetParts()
	const [search, setSearch] = useState('')
	return (
		<>
			<YStack paddingHorizontal='$lg' paddingBottom='$sm'>
				<SearchField
					testID={`${testID}-search`}
					label={t('common.search')}
					value={search}
					onChangeText={setSearch}
				/>
			</YStack>
			<FlatList
				data={matchOptions(options, search)}
				keyExtractor={(option: PickerOption) => option.value}
				{...KEYBOARD_HABITS}
				initialNumToRender={14}
				renderItem={({ item }: { item: PickerOption }) => (
					<ChoiceRow
						testID={`${testID}-${item.value}`}
						title={item.label}
						subtitle={item.detail}
						leading={item.leading}
						selected={item.value === value}
						onPress={() => onChoose(item.value)}
					/>
				)}
				ListEmptyComponent={
					<EmptyState
						icon='magnify'
						title={t('common.noMatches')}
						hint={t('common.noMatchesHint')}
					/>
				}
			/>
		</>
	)
}

export type PickerSheetProps = Omit<SheetProps, 'tall'> & OptionsProps

/** Chooses one of many, with a search. It closes on a choice. */
export function PickerSheet({
	options,
	value,
	onChoose,
	...sheet
}: PickerSheetProps): ReactElement {
	function choose(chosen: string): void {
		sheet.onClose()
		onChoose(chosen)
	}

	return (
		<Sheet tall {...sheet}>
			<Options testID={sheet.testID} options={options} value={value} onChoose={choose} />
		</Sheet>
	)
}
