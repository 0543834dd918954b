import type { PlaySession, RatedPlay } from '@rhythm/core/contract/results'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { isNewBest } from '@rhythm/core/rules/play-session'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'
import { ChartName, Cover, Icon, QueryList, Row, ScoreFigure, YStack } from '@/components/common'
import { Facts, WhyItFell } from './facts'
import { bestFact, ratingChangeFact, useWords } from './result-facts'
import { SessionChanges } from './session-changes'

function SessionPlayRow({ play, onPress }: { play: RatedPlay; onPress: () => void }): ReactElement {
	const words = useWords()
	const { id, chart, score, grade, playedAt } = play
	return (
		<Row
			testID={`session-play-${id}`}
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			title={songTitle(chart)}
			titleSuffix={isNewBest(play) && <Icon name='star' size='xs' tone='gold' />}
			subtitle={
				<>
					<ChartName chart={chart} detail={words.format.time(playedAt)} />
					<Facts
						testID='row'
						facts={[bestFact(words, play), ratingChangeFact(words, play)]}
					/>
					<WhyItFell play={play} />
				</>
			}
			trailing={<ScoreFigure score={score} grade={grade} />}
			onPress={onPress}
		/>
	)
}

interface SessionPlaysProps {
	testID: string
	query: UseQueryResult<PlaySession>
	/** True before the first play, when there is no session to ask for. */
	unstarted?: boolean
	head: ReactNode
	foot?: ReactElement
	onScroll?: ScrollViewProps['onScroll']
	onOpenChart: (chartId: string) => void
}

/** A session as a list: its head, what it changed, and its plays with the newest first. */
export function SessionPlays({
	testID,
	query,
	unstarted,
	head,
	foot,
	onScroll,
	onOpenChart,
}: SessionPlaysProps): ReactElement {
	const { t } = useWords()
	const session = query.data
	return (
		<QueryList
			testID={testID}
			query={query}
			rows={unstarted ? [] : session?.plays}
			keyExtractor={({ id }) => id}
			renderRow={(play) => (
				<SessionPlayRow play={play} onPress={() => onOpenChart(play.chart.id)} />
			)}
			picture='square'
			empty={{
				icon: 'music-note-outline',
				title: t('results.session.noPlays'),
				hint: t('results.session.noPlaysHint'),
			}}
			{...(unstarted && { onRefresh: undefined })}
			ListHeaderComponent={
				<YStack>
					{head}
					{session && <SessionChanges session={session} />}
				</YStack>
			}
			onScroll={onScroll}
			// Or the list would scroll to keep its rows still when the head grows, and hide the cover.
			maintainVisibleContentPosition={false}
			ListFooterComponent={foot}
		/>
	)
}
