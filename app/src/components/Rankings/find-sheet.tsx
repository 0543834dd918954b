import type { ListQuery, RankingRow } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import {
	Icon,
	KEYBOARD_HABITS,
	Row,
	SearchField,
	Sheet,
	Text,
	useSheetParts,
	YStack,
	type IconName,
} from '@/components/common'
import { useDebounced } from '@/hooks/use-debounced'
import { useFormat } from '@/locales/format'
import { FoundPlayers } from './found-players'
import { typedRank } from './jump'
import { useListName } from './use-ranking-list'

export interface Shortcut {
	testID: string
	icon: IconName
	title: string
	rank?: number
	onChoose: () => void
}

interface FinderProps {
	list: ListQuery
	total: number
	/** Offered while nothing is typed. */
	shortcuts: Shortcut[]
	/** Offered for a typed rank, or for last place if the list is shorter than that. */
	shortcutTo: (rank: number) => Shortcut
	onChooseRow: (row: RankingRow) => void
	onClose: () => void
}

function Finder({ list, total, shortcuts, shortcutTo, ...on }: FinderProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const [text, setText] = useState('')
	const name = useDebounced(text.trim())
	const rank = typedRank(text)
	const typed = rank !== null && total > 0 ? shortcutTo(Math.min(rank, total)) : undefined
	const blank = text.trim() === ''

	const { ScrollView } = useSheetParts()

	function closeAnd(choose: () => void): void {
		Keyboard.dismiss()
		on.onClose()
		choose()
	}

	const toRow = (shortcut: Shortcut): ReactElement => (
		<Row
			key={shortcut.testID}
			testID={shortcut.testID}
			leading={<Icon name={shortcut.icon} tone='primary' />}
			title={shortcut.title}
			trailing={
				shortcut.rank !== undefined && (
					<Text variant='strong'>
						{t('rankings.rank', { rank: format.number(shortcut.rank) })}
					</Text>
				)
			}
			onPress={() => closeAnd(shortcut.onChoose)}
		/>
	)

	return (
		<>
			<YStack paddingHorizontal='$lg' paddingVertical='$sm'>
				<SearchField
					testID='find-input'
					label={t('rankings.find.field')}
					value={text}
					onChangeText={setText}
					onSubmitEditing={() => typed && closeAnd(typed.onChoose)}
				/>
			</YStack>
			<ScrollView {...KEYBOARD_HABITS}>
				{blank && shortcuts.map(toRow)}
				{typed && toRow(typed)}
				{!blank && name !== '' && (
					<FoundPlayers
						list={list}
						name={name}
						quiet={typed !== undefined}
						onChoose={(row) => closeAnd(() => on.onChooseRow(row))}
					/>
				)}
			</ScrollView>
		</>
	)
}

/** Picks a place in a list with one field: a name finds players, and a number is a rank. */
export function FindSheet({
	testID,
	title,
	...finder
}: FinderProps & { testID: string; title: string }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { list, total, onClose } = finder
	const players = t('rankings.players', { count: total, number: format.number(total) })
	return (
		<Sheet
			open
			tall
			testID={testID}
			title={title}
			subtitle={`${useListName(list)} · ${players}`}
			onClose={onClose}
		>
			<Finder {...finder} />
		</Sheet>
	)
}
