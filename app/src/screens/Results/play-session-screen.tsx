import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { SessionSummary } from '@rhythm/core/contract/results'
import type { ReactElement } from 'react'
import { usePlaySession } from '@/api/queries/results'
import { Cover, Text, YStack } from '@/components/common'
import { Backdrop } from '@/components/Results/backdrop'
import { useWords } from '@/components/Results/result-facts'
import { describeCounts } from '@/components/Results/session-changes'
import { SessionPlays } from '@/components/Results/session-plays'

function SessionHead({ session }: { session: SessionSummary }): ReactElement {
	const words = useWords()
	const { t, format } = words
	const { chart, startedAt, endedAt } = session
	const [from, to] = [format.time(startedAt), format.time(endedAt)]
	const times = from === to ? from : t('results.session.times', { from, to })
	return (
		<YStack alignItems='center' paddingBottom='$lg'>
			<YStack
				testID='session-cover'
				alignSelf='stretch'
				alignItems='center'
				paddingTop='$xl'
				paddingBottom='$md'
			>
				<Backdrop vivid id={chart.songId} url={chart.coverUrl} />
				<Cover id={chart.songId} url={chart.coverUrl} size='xxl' />
			</YStack>
			<Text variant='heading' role='heading' aria-level={2}>
				{format.date(startedAt)}
			</Text>
			<Text
				testID='session-counts'
				variant='quiet'
				textAlign='center'
				paddingHorizontal='$lg'
			>
				{`${times} · ${describeCounts(words, session)}`}
			</Text>
		</YStack>
	)
}

export function PlaySessionScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
	const navigation = useNavigation()
	const query = usePlaySession(route.params.id)
	return (
		<SessionPlays
			testID='session-screen'
			query={query}
			head={query.data && <SessionHead session={query.data} />}
			onOpenChart={(chartId) => navigation.navigate('Leaderboard', { chartId })}
		/>
	)
}
