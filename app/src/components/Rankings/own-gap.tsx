import type { ListQuery, OwnStanding } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClimb } from '@/api/queries/climb'
import { useRunnerUp } from '@/api/queries/rankings'
import { usePolling } from '@/api/route-hooks'
import { useGoalText } from '@/components/Climb/goal-text'
import { Icon, Text, XStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { useClimbTarget, type ClimbTarget } from '@/stores/climb-targets'

const SHRINKS = { flexShrink: 1 }

interface OwnGapProps {
	list: ListQuery
	me: OwnStanding
}

function GapLine({ children }: { children: string }): ReactElement {
	return (
		<Text testID='own-gap' variant='caption'>
			{children}
		</Text>
	)
}

function Lead({ list, me }: OwnGapProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const second = useRunnerUp(list).data
	// The two answers come apart, so for a moment the second may be the older one.
	const lead = second && me.rating !== null ? me.rating - second.rating : -1
	if (!second || lead < 0) return <GapLine>{t('rankings.own.first')}</GapLine>
	const words = { name: second.player.displayName, gap: format.rating(lead) }
	return (
		<GapLine>{t(lead === 0 ? 'rankings.own.levelFirst' : 'rankings.own.lead', words)}</GapLine>
	)
}

function GapToNext({ list, me }: OwnGapProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	if (!me.ahead) return <Lead list={list} me={me} />
	const words = { name: me.ahead.player.displayName, gap: format.rating(me.ahead.gap) }
	return <GapLine>{t(`climb.player.${me.ahead.gap === 0 ? 'level' : 'behind'}`, words)}</GapLine>
}

function GapToTarget({ target, ...own }: OwnGapProps & { target: ClimbTarget }): ReactElement {
	const { progress } = useGoalText()
	const climb = useClimb(own.list, target, usePolling()).data
	const text = climb && progress(target.goal, climb)
	if (!text) return <GapToNext {...own} />
	const tone = climb.reached ? 'success' : 'primary'
	return (
		<XStack testID='own-target' gap='$xs'>
			<Icon name={climb.reached ? 'check-circle' : 'target'} size='xs' tone={tone} />
			<Text testID='own-gap' variant='tag' color={`$${tone}`} style={SHRINKS}>
				{text}
			</Text>
		</XStack>
	)
}

/** The gap to the list's target; without one, to the next player or, for the leader, the second. */
export function OwnGap(own: OwnGapProps): ReactElement {
	const target = useClimbTarget(own.list)
	return target ? <GapToTarget target={target} {...own} /> : <GapToNext {...own} />
}
