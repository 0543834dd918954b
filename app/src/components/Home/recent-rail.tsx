import { useNavigation } from '@react-navigation/native'
import type { OwnPlay } from '@rhythm/core/contract/results'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRecentPlays } from '@/api/queries/results'
import { ChartName, Cover, GradeBadge, Rail, Text, Touchable, YStack } from '@/components/common'
import { PICTURE_SIZE, SPACE } from '@/configs/styling/tokens'

const SHOWN_CHARTS = 8

function RecentCard({ play: { chart, grade } }: { play: OwnPlay }): ReactElement {
	const navigation = useNavigation()
	return (
		<Touchable
			testID={`recent-${chart.id}`}
			feedback='shrink'
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		>
			<YStack width={PICTURE_SIZE.xl} marginLeft='$xs'>
				<Cover id={chart.songId} url={chart.coverUrl} size='xl' />
				<Text variant='label' numberOfLines={1} marginTop='$xs'>
					{songTitle(chart)}
				</Text>
				<ChartName wrap variant='caption' chart={chart} />
				<YStack position='absolute' top={SPACE.sm} right={SPACE.sm}>
					<GradeBadge grade={grade} />
				</YStack>
			</YStack>
		</Touchable>
	)
}

/** The charts that the player played last, each once. It draws nothing until they have played. */
export function RecentRail(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const plays = useRecentPlays().filter(
		(play, index, all) => all.findIndex(({ chart }) => chart.id === play.chart.id) === index,
	)
	if (plays.length === 0) return null
	return (
		<Rail
			testID='recent-rail'
			title={t('results.recent')}
			onPress={() => navigation.navigate('PlaySessions')}
		>
			{plays.slice(0, SHOWN_CHARTS).map((play) => (
				<RecentCard key={play.chart.id} play={play} />
			))}
		</Rail>
	)
}
