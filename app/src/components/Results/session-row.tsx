import { useNavigation } from '@react-navigation/native'
import type { SessionSummary } from '@rhythm/core/contract/results'
import type { ReactElement } from 'react'
import { usePlaySessions } from '@/api/queries/results'
import { Cover, Heading, Icon, Row, Text, XStack, YStack } from '@/components/common'
import { differenceOf, signedRating, toneOfGain, useWords } from './result-facts'
import { describeCounts } from './session-changes'

const LATEST = 3

export function SessionRow({ session }: { session: SessionSummary }): ReactElement {
	const words = useWords()
	const navigation = useNavigation()
	const { id, chart, startedAt, rating } = session
	const gain = differenceOf(rating) ?? 0
	return (
		<Row
			testID={`session-${id}`}
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			title={words.format.dateTime(startedAt)}
			subtitle={describeCounts(words, session)}
			trailing={
				<XStack>
					{gain !== 0 && (
						<Text variant='label' color={`$${toneOfGain(gain)}`}>
							{signedRating(words, gain)}
						</Text>
					)}
					<Icon name='chevron-right' tone='muted' />
				</XStack>
			}
			onPress={() => navigation.navigate('PlaySession', { id })}
		/>
	)
}

/** For the player's own profile. It draws nothing until they have played. */
export function LatestSessions(): ReactElement | null {
	const { t } = useWords()
	const navigation = useNavigation()
	const sessions = usePlaySessions().data
	if (!sessions?.length) return null
	return (
		<YStack testID='latest-sessions'>
			<Heading
				testID='latest-sessions-heading'
				title={t('results.session.all')}
				onPress={() => navigation.navigate('PlaySessions')}
			/>
			{sessions.slice(0, LATEST).map((session) => (
				<SessionRow key={session.id} session={session} />
			))}
		</YStack>
	)
}
