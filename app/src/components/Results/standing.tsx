import type { BoardRanks, Placing } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK, COUNTED_BESTS } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { ProgressBar, Text, XStack, YStack } from '@/components/common'
import { Movement } from '@/components/Rankings/movement'
import { RankColumn } from './rank-column'
import { useWords } from './result-facts'

/** The one figure that Home and a profile lead with. */
export function WorldRank({ testID, world }: { testID: string; world: Placing }): ReactElement {
	const { t, format } = useWords()
	return (
		<YStack testID={testID} flexShrink={1}>
			<Text variant='label'>{t('results.standing.worldRank')}</Text>
			<Text variant='display'>{t('rankings.rank', { rank: format.number(world.rank) })}</Text>
			<XStack flexWrap='wrap' columnGap='$sm'>
				<Text variant='caption'>
					{t('rankings.ofTotal', { total: format.number(world.total) })}
				</Text>
				<Movement places={world.movement} />
				{world.movement !== null && (
					<Text variant='caption'>
						{t(
							`results.standing.${world.movement === 0 ? 'sameThisWeek' : 'thisWeek'}`,
						)}
					</Text>
				)}
			</XStack>
		</YStack>
	)
}

interface RatingFigureProps {
	testID: string
	/** Undefined for a player who is unranked. */
	rating: number | undefined
	/** Given for the player's own rating, which is provisional until it rests on enough scores. */
	bestCount?: number
}

export function RatingFigure({ testID, rating, bestCount }: RatingFigureProps): ReactElement {
	const { t, format } = useWords()
	return (
		<YStack alignItems='flex-end'>
			<Text variant='label'>{t('results.standing.rating')}</Text>
			<Text testID={`${testID}-rating`} variant='display' color='$primary'>
				{rating === undefined ? '–' : format.rating(rating)}
			</Text>
			{rating !== undefined && bestCount !== undefined && (
				<Provisional testID={`${testID}-provisional`} bestCount={bestCount} />
			)}
		</YStack>
	)
}

interface LocalRanksProps {
	testID: string
	ranks: BoardRanks
	place: { country?: string; region?: string }
}

/** Columns for the player's country and region, under those places' names. */
export function LocalRanks({ testID, ranks, place }: LocalRanksProps): ReactElement {
	const { t, format } = useWords()
	const names = {
		country: place.country && format.country(place.country),
		region: format.region(place.region ?? ''),
	}
	return (
		<>
			{(['country', 'region'] as const).map((scope) => {
				const [placing, label] = [ranks[scope], names[scope]]
				if (!placing || !label) return null
				return (
					<RankColumn
						key={scope}
						testID={`${testID}-${scope}`}
						label={label}
						rank={placing.rank}
						beside={
							<>
								<Text variant='caption'>
									{t('rankings.ofTotal', { total: format.number(placing.total) })}
								</Text>
								<Movement places={placing.movement} />
							</>
						}
					/>
				)
			})}
		</>
	)
}

/** It draws nothing once the rating rests on as many scores as can count. */
export function Provisional({
	testID,
	bestCount,
}: {
	testID: string
	bestCount: number
}): ReactElement | null {
	const { t } = useWords()
	if (bestCount >= COUNTED_BESTS) return null
	return (
		<Text testID={testID} variant='caption'>
			{t('rankings.provisional', { done: bestCount, most: COUNTED_BESTS })}
		</Text>
	)
}

export function ProgressToRank({
	testID,
	bestCount,
}: {
	testID: string
	bestCount: number
}): ReactElement {
	const { t } = useWords()
	const counts = { done: bestCount, needed: BESTS_TO_RANK }
	const progress = t('rankings.own.progress', counts)
	return (
		<YStack testID={testID} gap='$sm'>
			<Text variant='heading'>{t('rankings.own.unranked', counts)}</Text>
			<ProgressBar share={bestCount / BESTS_TO_RANK} label={progress} />
			<Text variant='label'>{progress}</Text>
		</YStack>
	)
}
