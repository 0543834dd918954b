import { useNavigation } from '@react-navigation/native'
import type { Climb } from '@rhythm/core/contract/climb'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { MAX_IMPROVEMENT, MAX_PLAN_PLAYS } from '@rhythm/core/rules/climb-plan'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, type EmptyStateProps } from '@/components/common'
import { useListTitle } from '@/components/Rankings/use-ranking-list'
import { useFormat } from '@/locales/format'
import { chooseGoal, type Goal } from '@/stores/climb-targets'

interface NoPlanProps {
	list: ListQuery
	climb: Climb
	goal: Goal | undefined
}

/** Says why there is no plan, and what to do next. */
export function NoPlan({ list, climb: { me, target, reached }, goal }: NoPlanProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const title = useListTitle(list)

	// Every ranked player is on the world list of their board, and on that of all charts.
	const widerBoard = list.scope === 'world' ? ({ type: 'all', padOnly: false } as const) : list
	const wider: ListQuery = { type: widerBoard.type, padOnly: widerBoard.padOnly, scope: 'world' }
	const isWidest = list.scope === 'world' && list.type === 'all' && !list.padOnly
	const widen = {
		testID: 'climb-wider',
		label: t('climb.tryWorld'),
		onPress: (): void => {
			if (goal && 'player' in goal) {
				chooseGoal(list, null)
				chooseGoal(wider, goal)
			}
			navigation.setParams({ list: wider })
		},
	}
	const aimAtNext = {
		testID: 'climb-next',
		label: t('climb.nextPlayer'),
		onPress: (): void => chooseGoal(list, null),
	}
	const next = me.ahead && me.ahead.player.id !== target?.player.id ? aimAtNext : undefined

	function explain(): EmptyStateProps {
		if (me.rating === null) {
			const counts = { done: me.bestCount, needed: BESTS_TO_RANK }
			return {
				icon: 'music-note-plus',
				title: t('rankings.own.unranked', counts),
				hint: `${title}\n${t('rankings.own.progress', counts)}`,
				action: {
					testID: 'climb-songs',
					label: t('climb.findCharts'),
					onPress: () => navigation.navigate('Tabs', { screen: 'SongsTab' }),
				},
			}
		}
		if (me.rank === null) {
			const icon = 'map-marker-off-outline'
			return { icon, title: t('rankings.own.elsewhere'), hint: title, action: widen }
		}
		if (reached || !goal) {
			const hint = t(me.ahead ? 'climb.onwardHint' : 'climb.leaderHint')
			return {
				icon: 'trophy-outline',
				tone: 'success',
				title: t('climb.arrived'),
				hint,
				action: next,
			}
		}
		if (!target) {
			return {
				icon: 'account-question-outline',
				title: t('climb.absent'),
				hint: t('climb.absentHint'),
				action: isWidest ? aimAtNext : widen,
			}
		}
		return {
			icon: 'image-filter-hdr',
			title: t('climb.tooFar'),
			hint: t('climb.tooFarHint', {
				plays: MAX_PLAN_PLAYS,
				improvement: format.number(MAX_IMPROVEMENT),
			}),
			action: next,
		}
	}

	return <EmptyState testID='no-plan' {...explain()} />
}
