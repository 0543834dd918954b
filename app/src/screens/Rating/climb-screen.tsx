import type { StaticScreenProps } from '@react-navigation/native'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { useClimb } from '@/api/queries/climb'
import { usePolling } from '@/api/route-hooks'
import { ClimbHead } from '@/components/Climb/climb-head'
import { NoPlan } from '@/components/Climb/no-plan'
import { Plan } from '@/components/Climb/plan'
import { TargetSheet } from '@/components/Climb/target-sheet'
import { QueryState } from '@/components/common'
import { useShownDataTime } from '@/hooks/use-shown-data-time'
import { useClimbTarget } from '@/stores/climb-targets'

export function ClimbScreen({ route }: StaticScreenProps<{ list: ListQuery }>): ReactElement {
	const { list } = route.params
	const target = useClimbTarget(list)
	const query = useClimb(list, target, usePolling())
	useShownDataTime(query.dataUpdatedAt)
	const [choosing, setChoosing] = useState(false)
	const climb = query.data
	if (!climb) return <QueryState query={query} picture='square' />

	const chosen = target && 'rank' in target.goal ? target.goal : undefined
	const goal = chosen ?? (climb.target ? { player: climb.target.player } : target?.goal)
	const myRank = climb.me.rank

	return (
		<ScrollView testID='climb'>
			{myRank !== null && (
				<ClimbHead
					list={list}
					climb={climb}
					goal={goal}
					onChangeTarget={() => setChoosing(true)}
				/>
			)}
			{climb.plan.length > 0 ? (
				<Plan climb={climb} padOnly={list.padOnly} />
			) : (
				<NoPlan list={list} climb={climb} goal={goal} />
			)}
			{choosing && myRank !== null && (
				<TargetSheet
					list={list}
					total={climb.total}
					myRank={myRank}
					onClose={() => setChoosing(false)}
				/>
			)}
		</ScrollView>
	)
}
