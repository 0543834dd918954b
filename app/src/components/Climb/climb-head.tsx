import { useNavigation } from '@react-navigation/native'
import type { Climb } from '@rhythm/core/contract/climb'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { COUNTED_BESTS } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Text, XStack, YStack } from '@/components/common'
import { useListTitle } from '@/components/Rankings/use-ranking-list'
import type { Goal } from '@/stores/climb-targets'
import { useMyId } from '@/stores/session'
import { FaceOff } from './face-off'
import { useGoalText } from './goal-text'

interface ClimbHeadProps {
	list: ListQuery
	climb: Climb
	/** Undefined for the leader who has chosen none. */
	goal: Goal | undefined
	onChangeTarget: () => void
}

export function ClimbHead({ list, climb, goal, onChangeTarget }: ClimbHeadProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const playerId = useMyId()
	const { aim, progress } = useGoalText()
	const title = useListTitle(list)
	const board = { type: list.type, padOnly: list.padOnly }
	const { bestCount } = climb.me

	return (
		<YStack padding='$lg' paddingTop='$sm' gap='$lg' alignItems='center'>
			<FaceOff climb={climb} />
			<YStack gap='$xs' alignSelf='stretch' aria-live='polite'>
				<Text testID='climb-goal' role='heading' variant='heading' textAlign='center'>
					{goal ? aim(goal) : t('rankings.own.first')}
				</Text>
				{goal && (
					<Text
						testID='climb-gap'
						variant='strong'
						color={climb.reached ? '$success' : '$primary'}
						textAlign='center'
					>
						{progress(goal, climb)}
					</Text>
				)}
				<Text testID='climb-list' variant='quiet' textAlign='center'>
					{title}
				</Text>
				{bestCount < COUNTED_BESTS && (
					<Text variant='caption' textAlign='center'>
						{t('climb.provisional', { done: bestCount, most: COUNTED_BESTS })}
					</Text>
				)}
			</YStack>
			<XStack gap='$sm' alignSelf='stretch'>
				<Button
					grow
					compact
					testID='change-target'
					icon='target'
					label={t('climb.change')}
					onPress={onChangeTarget}
				/>
				<Button
					grow
					compact
					testID='climb-rating'
					icon='calculator-variant-outline'
					label={t('climb.yourRating')}
					onPress={() => navigation.navigate('Rating', { playerId, board })}
				/>
			</XStack>
		</YStack>
	)
}
