import type { ReviewedChart, SharedPack } from '@rhythm/core/contract/pack-sharing'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider, IconButton, Row, Text, XStack, YStack } from '@/components/common'
import { Meter } from '@/components/Songs/meter'
import { joinFacts, useSongFacts } from '@/components/Songs/use-song-facts'
import { useFormat } from '@/locales/format'

/** A moderator's corrections: difficulties by chart id. */
export type Meters = Record<string, number>

type Correct = (chartId: string, difficulty: number) => void

function ChartLine({
	chart,
	onCorrect,
}: {
	chart: ReviewedChart
	onCorrect?: Correct
}): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { id, difficulty, clampedFrom, notesPerSecond } = chart
	const label = [chart.style, chart.name].join(' ')
	return (
		<XStack
			testID='reviewed-chart'
			paddingLeft='$lg'
			paddingRight={onCorrect ? '$xs' : '$lg'}
			paddingBottom='$sm'
		>
			<YStack flex={1}>
				<Text variant='label'>
					{t('songs.review.notesPerSecond', {
						rate: format.number(Math.round(notesPerSecond * 10) / 10),
					})}
				</Text>
				<Text variant='caption' numberOfLines={1}>
					{label}
				</Text>
				{clampedFrom !== null && (
					<Text variant='caption' color='$warning'>
						{t('songs.findings.clampedFrom', { meter: clampedFrom })}
					</Text>
				)}
			</YStack>
			{onCorrect && (
				<IconButton
					testID='meter-lower'
					icon='minus'
					label={t('songs.review.lower', { chart: label })}
					disabled={difficulty <= MIN_DIFFICULTY}
					onPress={() => onCorrect(id, difficulty - 1)}
				/>
			)}
			<Meter chart={chart} />
			{onCorrect && (
				<IconButton
					testID='meter-raise'
					icon='plus'
					label={t('songs.review.raise', { chart: label })}
					disabled={difficulty >= MAX_DIFFICULTY}
					onPress={() => onCorrect(id, difficulty + 1)}
				/>
			)}
		</XStack>
	)
}

interface ReviewedSongProps {
	song: SharedPack['songs'][number]
	meters: Meters
	/** Only for a moderator, on a pending pack. */
	onCorrect?: Correct
}

export function ReviewedSong({ song, meters, onCorrect }: ReviewedSongProps): ReactElement {
	const facts = useSongFacts()
	return (
		<YStack>
			<Divider />
			<Row
				wrap
				testID='reviewed-song'
				title={song.title}
				subtitle={joinFacts(song.artist, facts.timing(song))}
			/>
			{song.charts.map((chart) => (
				<ChartLine
					key={chart.id}
					chart={{ ...chart, difficulty: meters[chart.id] ?? chart.difficulty }}
					onCorrect={onCorrect}
				/>
			))}
		</YStack>
	)
}
