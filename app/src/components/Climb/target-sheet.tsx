import type { ListQuery } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FindSheet, type Shortcut } from '@/components/Rankings/find-sheet'
import { chooseGoal } from '@/stores/climb-targets'
import { useMyId } from '@/stores/session'
import { useGoalText } from './goal-text'
import { milestonesAbove } from './milestones'

interface TargetSheetProps {
	list: ListQuery
	total: number
	myRank: number
	onClose: () => void
}

export function TargetSheet({ list, total, myRank, onClose }: TargetSheetProps): ReactElement {
	const { t } = useTranslation()
	const { aim } = useGoalText()
	const myId = useMyId()
	const toRank = (rank: number): Shortcut => ({
		testID: `target-rank-${rank}`,
		icon: rank === 1 ? 'crown-outline' : 'flag-checkered',
		title: aim({ rank }),
		rank,
		onChoose: () => chooseGoal(list, { rank }),
	})
	const next: Shortcut = {
		testID: 'target-next',
		icon: 'arrow-up',
		title: t('climb.nextPlayer'),
		rank: myRank > 1 ? myRank - 1 : undefined,
		onChoose: () => chooseGoal(list, null),
	}

	return (
		<FindSheet
			testID='target-sheet'
			title={t('climb.choose')}
			list={list}
			total={total}
			shortcuts={[next, ...milestonesAbove(myRank).map(toRank)]}
			shortcutTo={toRank}
			onChooseRow={({ rank, player: { id, displayName } }) =>
				chooseGoal(list, id === myId ? { rank } : { player: { id, displayName } })
			}
			onClose={onClose}
		/>
	)
}
