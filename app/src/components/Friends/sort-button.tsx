import { listFriends } from '@rhythm/core/contract/friends'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { refresh } from '@/api/route-hooks'
import { ChoiceRow, IconButton, Sheet } from '@/components/common'
import { FRIEND_SORTS, useFriendSort, type FriendSort } from '@/stores/friend-sort'

export function SortButton(): ReactElement {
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
		<>
			<IconButton
				testID='friend-sort'
				icon='sort'
				label={t('friends.sortedBy', { sort: t(`friends.sorts.${sort}`) })}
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
		</>
	)
}
