import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { Icon, Row, SearchField, Sheet, Text, YStack, type IconName } from '@/components/common'
import { useDebounced } from '@/hooks/use-debounced'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'
import { FoundPlayers } from './found-players'
import { typedRank, type Target } from './jump'
import { useListName } from './use-ranking-list'

const LONGEST_SEARCH = 40

interface FinderProps {
	list: ListQuery
	total: number
	myRank: number | null
	onChoose: (target: Target) => void
}

function Finder({ list, total, myRank, onChoose }: FinderProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const playerId = useMyId()
	const [text, setText] = useState('')
	const name = useDebounced(text.trim())
	const typed = typedRank(text)
	const rank = typed !== null && total > 0 ? Math.min(typed, total) : null
	const blank = text.trim() === ''

	const shortcut = (
		kind: 'rank' | 'top' | 'me' | 'last',
		icon: IconName,
		target: Target,
	): ReactElement => (
		<Row
			testID={`go-${kind}`}
			leading={<Icon name={icon} tone='primary' />}
			title={t(`rankings.find.${kind}`)}
			trailing={
				<Text variant='strong'>
					{t('rankings.rank', { rank: format.number(target.rank) })}
				</Text>
			}
			onPress={() => onChoose(target)}
		/>
	)

	return (
		<>
			<YStack paddingHorizontal='$lg' paddingVertical='$sm'>
				<SearchField
					testID='find-input'
					label={t('rankings.find.field')}
					maxLength={LONGEST_SEARCH}
					value={text}
					onChangeText={setText}
					onSubmitEditing={() => rank !== null && onChoose({ rank })}
				/>
			</YStack>
			<BottomSheetScrollView keyboardShouldPersistTaps='handled'>
				{blank && total > 0 && (
					<>
						{shortcut('top', 'arrow-collapse-up', { rank: 1 })}
						{myRank !== null &&
							shortcut('me', 'crosshairs-gps', { rank: myRank, playerId })}
						{shortcut('last', 'arrow-collapse-down', { rank: total })}
					</>
				)}
				{rank !== null && shortcut(rank === typed ? 'rank' : 'last', 'pound', { rank })}
				{!blank && name !== '' && (
					<FoundPlayers
						list={list}
						name={name}
						quiet={rank !== null}
						onChoose={onChoose}
					/>
				)}
			</BottomSheetScrollView>
		</>
	)
}

/** One field for both ways in: a name finds players, a number goes to that rank. */
export function FindSheet({
	onClose,
	onChoose,
	...finder
}: FinderProps & { onClose: () => void }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { list, total } = finder
	const players = t('rankings.players', { count: total, number: format.number(total) })

	function choose(target: Target): void {
		Keyboard.dismiss()
		onClose()
		onChoose(target)
	}

	return (
		<Sheet
			open
			tall
			testID='find-sheet'
			title={t('rankings.find.title')}
			subtitle={`${useListName(list)} · ${players}`}
			onClose={onClose}
		>
			<Finder {...finder} onChoose={choose} />
		</Sheet>
	)
}
