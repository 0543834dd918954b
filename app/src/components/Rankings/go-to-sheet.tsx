import type { ListQuery } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMyId } from '@/stores/session'
import { FindSheet, type Shortcut } from './find-sheet'
import type { Target } from './jump'

const ICONS = {
	rank: 'pound',
	top: 'arrow-collapse-up',
	me: 'crosshairs-gps',
	last: 'arrow-collapse-down',
} as const

interface GoToSheetProps {
	list: ListQuery
	total: number
	myRank: number | null
	onGoTo: (target: Target) => void
	onClose: () => void
}

export function GoToSheet({ myRank, onGoTo, ...sheet }: GoToSheetProps): ReactElement {
	const { t } = useTranslation()
	const playerId = useMyId()
	const { total } = sheet
	const shortcut = (kind: keyof typeof ICONS, target: Target): Shortcut => ({
		testID: `go-${kind}`,
		icon: ICONS[kind],
		title: t(`rankings.find.${kind}`),
		rank: target.rank,
		onChoose: () => onGoTo(target),
	})
	const shortcuts = [
		shortcut('top', { rank: 1 }),
		...(myRank === null ? [] : [shortcut('me', { rank: myRank, playerId })]),
		shortcut('last', { rank: total }),
	]

	return (
		<FindSheet
			testID='find-sheet'
			title={t('rankings.find.title')}
			shortcuts={total > 0 ? shortcuts : []}
			shortcutTo={(rank) => shortcut(rank === total ? 'last' : 'rank', { rank })}
			onChooseRow={({ rank, player }) => onGoTo({ rank, playerId: player.id })}
			{...sheet}
		/>
	)
}
