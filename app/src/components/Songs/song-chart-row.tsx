import { useNavigation } from '@react-navigation/native'
import type { Chart } from '@rhythm/core/contract/chart'
import type { SongDetail } from '@rhythm/core/contract/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
	ChartName,
	GradeBadge,
	Icon,
	IconButton,
	Text,
	Touchable,
	XStack,
	YStack,
} from '@/components/common'
import { useFormat } from '@/locales/format'
import { chartName } from '@/utils/chart-name'
import { Meter } from './meter'
import { joinFacts } from './use-song-facts'

interface SongChartRowProps {
	chart: Chart
	best: SongDetail['myBests'][number] | undefined
	/** Only for a moderator. */
	onCorrect?: () => void
}

/** One of a song's charts, with the player's own best. It opens the chart's leaderboard. */
export function SongChartRow({ chart, best, onCorrect }: SongChartRowProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	return (
		<XStack paddingRight={onCorrect ? '$xs' : '$none'}>
			<Touchable
				testID='song-chart'
				flex={1}
				onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
			>
				<XStack gap='$md' minHeight='$row' paddingHorizontal='$lg' paddingVertical='$sm'>
					<Meter chart={chart} />
					<YStack flex={1}>
						<ChartName wrap variant='strong' chart={chart} />
						<Text variant='quiet'>
							{joinFacts(
								t('songs.noteCount', { count: chart.noteCount }),
								best && t('songs.myBest', { score: format.number(best.score) }),
							)}
						</Text>
					</YStack>
					{best ? (
						<GradeBadge grade={best.grade} />
					) : (
						<Icon name='podium' tone='muted' label={t('rankings.leaderboard.title')} />
					)}
				</XStack>
			</Touchable>
			{onCorrect && (
				<IconButton
					writes
					testID='correct-chart'
					icon='pencil-outline'
					label={t('songs.correct.open', { chart: chartName(t, chart) })}
					onPress={onCorrect}
				/>
			)}
		</XStack>
	)
}
