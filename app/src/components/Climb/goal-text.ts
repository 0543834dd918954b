import type { Climb } from '@rhythm/core/contract/climb'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/locales/format'
import type { Goal } from '@/stores/climb-targets'

interface GoalText {
	/** "Pass Tex", or "Reach the top 100". */
	aim: (goal: Goal) => string
	/** How far off it is, or that it is reached. Undefined if the list does not hold both sides. */
	progress: (goal: Goal, climb: Climb) => string | undefined
	/** For the moment at which it is reached. */
	news: (goal: Goal) => string
}

export function useGoalText(): GoalText {
	const { t } = useTranslation()
	const format = useFormat()

	function say(
		sentence: 'aim' | 'behind' | 'level' | 'reached' | 'news',
		goal: Goal,
		gap = 0,
	): string {
		const kind = 'player' in goal ? 'player' : goal.rank === 1 ? 'first' : 'top'
		return t(`climb.${kind}.${sentence}`, {
			name: 'player' in goal ? goal.player.displayName : '',
			rank: 'rank' in goal ? format.number(goal.rank) : '',
			gap: format.rating(gap),
		})
	}

	return {
		aim: (goal) => say('aim', goal),
		news: (goal) => say('news', goal),
		progress: (goal, { me, target, reached }) => {
			// The list has the name of today, should the player have changed it.
			const current = 'player' in goal && target ? { player: target.player } : goal
			if (reached) return say('reached', current)
			if (!target || me.rank === null) return undefined
			return say(target.gap === 0 ? 'level' : 'behind', current, target.gap)
		},
	}
}
