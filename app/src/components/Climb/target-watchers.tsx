import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClimb } from '@/api/queries/climb'
import { useListTitle } from '@/components/Rankings/use-ranking-list'
import { showToast } from '@/services/toast'
import { noteReached, useClimbTargets, type ClimbTarget } from '@/stores/climb-targets'
import { useGoalText } from './goal-text'

function TargetWatcher({ target }: { target: ClimbTarget }): null {
	const { t } = useTranslation()
	const { news } = useGoalText()
	const list = useListTitle(target.list)
	// Once it is reached, only the screens that show the target go on asking about it.
	const climb = useClimb(target.list, target, { enabled: !target.reached })
	const answer = climb.isFetchedAfterMount ? climb.data : undefined
	// Joining a list above the target is not passing them, so both must be on it.
	const reached = answer?.me.rank && answer.target ? answer.reached : undefined

	const onAnswer = useEffectEvent((now: boolean) => {
		if (now && target.reached === false) {
			showToast('success', t('climb.notice', { news: news(target.goal), list }))
		}
		if (now !== target.reached) noteReached(target, now)
	})
	useEffect(() => {
		if (reached !== undefined) onAnswer(reached)
	}, [reached])
	return null
}

/** Mounted once while signed in. It says when a target has been passed, on whichever screen. */
export function TargetWatchers(): ReactElement[] {
	return Object.entries(useClimbTargets()).flatMap(([key, target]) =>
		target ? [<TargetWatcher key={key + target.chosenAt} target={target} />] : [],
	)
}
