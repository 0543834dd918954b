import { useNavigation } from '@react-navigation/native'
import type { Me } from '@rhythm/core/contract/accounts'
import type { Board, BoardRanks } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useMe } from '@/api/queries/account'
import { usePlayerRanks, useRatingBreakdown } from '@/api/queries/rankings'
import { Card, Divider, Spinner, Text, Touchable, XStack, YStack } from '@/components/common'
import { RankColumns } from '@/components/Results/rank-column'
import { useWords } from '@/components/Results/result-facts'
import { LocalRanks, ProgressToRank, RatingFigure, WorldRank } from '@/components/Results/standing'
import { setRankingFilters } from '@/stores/ranking-filters'
import { LevelRow } from './level-row'

const ALL: Board = { type: 'all', padOnly: false }

function Ranks({
	me,
	ranks,
	bestCount,
}: {
	me: Me
	ranks: BoardRanks
	bestCount?: number
}): ReactElement {
	const { t } = useWords()
	return (
		<>
			<XStack alignItems='flex-start' justifyContent='space-between' gap='$sm'>
				<WorldRank testID='home-world' world={ranks.world} />
				<RatingFigure testID='home' rating={ranks.rating} bestCount={bestCount} />
			</XStack>
			{ranks.country && (
				<RankColumns>
					<LocalRanks testID='home' ranks={ranks} place={me} />
				</RankColumns>
			)}
			{!ranks.country && <Text variant='caption'>{t('results.standing.notLocal')}</Text>}
		</>
	)
}

function Standing({ me }: { me: Me }): ReactElement | null {
	const { t } = useWords()
	const navigation = useNavigation()
	const query = usePlayerRanks(me.id)
	const ranks = query.data?.find(({ type, padOnly }) => type === ALL.type && !padOnly)
	const breakdown = useRatingBreakdown(me.id, ALL)
	const unranked = breakdown.data?.rating === null ? breakdown.data : undefined
	if (!ranks && !unranked && !query.isFetching && !breakdown.isFetching) return null

	function openRankings(): void {
		setRankingFilters({ ...ALL, scope: 'world' })
		navigation.navigate('Tabs', {
			screen: 'RankingsTab',
			params: { screen: 'Rankings', pop: true },
		})
	}

	return (
		<YStack backgroundColor='$highlight'>
			<Touchable
				testID='home-rank'
				accessibilityHint={t('results.standing.open')}
				onPress={openRankings}
			>
				<YStack minHeight='$textArea' justifyContent='center' gap='$md' padding='$lg'>
					{ranks && <Ranks me={me} ranks={ranks} bestCount={breakdown.data?.bestCount} />}
					{!ranks && unranked && (
						<ProgressToRank testID='home-progress' bestCount={unranked.bestCount} />
					)}
					{!ranks && !unranked && <Spinner />}
				</YStack>
			</Touchable>
			<Divider />
		</YStack>
	)
}

/** What Home leads with: the player's ranks, or their progress to one, over their level. */
export function RankCard(): ReactElement | null {
	const me = useMe().data
	if (!me) return null
	return (
		<Card padding='$none' gap='$none'>
			<Standing me={me} />
			<LevelRow me={me} />
		</Card>
	)
}
