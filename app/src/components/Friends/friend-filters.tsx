import { listFriends } from '@rhythm/core/contract/friends'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { refresh } from '@/api/route-hooks'
import { ChoiceRow, FilterButton, SearchField, Sheet, XStack, YStack } from '@/components/common'
import { FRIEND_SORTS, useFriendSort, type FriendSort } from '@/stores/friend-sort'

interface FriendFiltersProps {
	name: string
	onChangeName: (name: string) => void
}

export function FriendFilters({ name, onChangeName }: FriendFiltersProps): ReactElement {
	const { t } = useTranslation()
	const { sort } = useFriendSort()
	const [open, setOpen] = useState(false)

	function choose(chosen: FriendSort): void {
		setOpen(false)
		useFriendSort.setState({ sort: chosen })
		// Ratings are the one thing in the list that changes without a frame.
		if (chosen === 'rank') void refresh(listFriends)
	}

	return (
		<XStack gap='$xs' paddingLeft='$lg' paddingRight='$sm' paddingVertical='$xs'>
			<YStack flex={1}>
				<SearchField
					testID='friend-filter'
					label={t('friends.filter')}
					value={name}
					onChangeText={onChangeName}
				/>
			</YStack>
			<FilterButton
				opens
				active
				testID='friend-sort'
				icon='sort'
				label={t(`friends.sorts.${sort}`)}
				aria-label={t('friends.sortedBy', { sort: t(`friends.sorts.${sort}`) })}
				onPress={() => setOpen(true)}
			/>
			<Sheet
				testID='sort-sheet'
				title={t('friends.sortBy')}
				subtitle={t('friends.sortHint')}
				open={open}
				onClose={() => setOpen(false)}
			>
				{FRIEND_SORTS.map((option) => (
					<ChoiceRow
						key={option}
						testID={`sort-${option}`}
						title={t(`friends.sorts.${option}`)}
						selected={option === sort}
						onPress={() => choose(option)}
					/>
				))}
			</Sheet>
		</XStack>
	)
}
