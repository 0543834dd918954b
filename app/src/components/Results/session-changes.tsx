import type { Change, PlaySession, SessionSummary } from '@rhythm/core/contract/results'
import type { ReactElement } from 'react'
import { Card, Text, XStack, YStack } from '@/components/common'
import { RankColumn, RankColumns } from './rank-column'
import {
	arrowedPlaces,
	differenceOf,
	signedRating,
	toneOfGain,
	useWords,
	type Words,
} from './result-facts'
import { ProgressToRank, Provisional } from './standing'

const SCOPES = ['world', 'country', 'region'] as const

/** "6 plays · 4 new bests" */
export function describeCounts({ t }: Words, { playCount, newBestCount }: SessionSummary): string {
	const plays = t('results.session.plays', { count: playCount })
	if (newBestCount === 0) return plays
	return `${plays} · ${t('results.session.newBests', { count: newBestCount })}`
}

function describeStart(
	{ t }: Words,
	{ before, after }: Change,
	show: (value: number) => string,
): string {
	if (before === null) return t('results.session.fromUnranked')
	if (before === after) return t('results.session.noChange')
	return t('results.session.from', { figure: show(before) })
}

function RankChange({
	scope,
	change,
}: {
	scope: (typeof SCOPES)[number]
	change: Change | null
}): ReactElement | null {
	const words = useWords()
	const { t, format } = words
	if (!change || change.after === null) return null
	const places = (change.before ?? change.after) - change.after
	const count = Math.abs(places)
	return (
		<RankColumn
			testID={`session-${scope}`}
			label={t(`rankings.scope.${scope}`)}
			rank={change.after}
			beside={
				places !== 0 && (
					<Text
						role='img'
						aria-label={t(`results.session.${places > 0 ? 'up' : 'down'}`, { count })}
						variant='tag'
						color={`$${toneOfGain(places)}`}
					>
						{arrowedPlaces(words, places)}
					</Text>
				)
			}
			under={describeStart(words, change, (rank) =>
				t('rankings.rank', { rank: format.number(rank) }),
			)}
		/>
	)
}

/** What a session did to the player's rating and ranks. */
export function SessionChanges({ session }: { session: PlaySession }): ReactElement {
	const words = useWords()
	const { t, format } = words
	const { rating, ranks, plays } = session
	const bestCount = Math.max(...plays.map((play) => play.bestCount))
	const gain = differenceOf(rating) ?? 0
	return (
		<Card testID='session-changes' marginHorizontal='$lg' marginBottom='$sm'>
			{rating.after === null ? (
				<ProgressToRank testID='session-progress' bestCount={bestCount} />
			) : (
				<YStack testID='session-rating'>
					<Text variant='caption'>{t('results.standing.rating')}</Text>
					<XStack flexWrap='wrap' alignItems='baseline' columnGap='$sm'>
						<Text variant='heading'>{format.rating(rating.after)}</Text>
						{gain !== 0 && (
							<Text variant='strong' color={`$${toneOfGain(gain)}`}>
								{signedRating(words, gain)}
							</Text>
						)}
						<Text variant='caption'>{describeStart(words, rating, format.rating)}</Text>
					</XStack>
					<Provisional testID='session-provisional' bestCount={bestCount} />
				</YStack>
			)}
			{ranks && rating.after !== null && (
				<RankColumns>
					{SCOPES.map((scope) => (
						<RankChange key={scope} scope={scope} change={ranks[scope]} />
					))}
				</RankColumns>
			)}
		</Card>
	)
}
