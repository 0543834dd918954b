import type { PublishedTwin, ReviewedChart, SharedPack } from '@rhythm/core/contract/pack-sharing'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChartName, Divider, Row, Text, XStack, YStack } from '@/components/common'
import { Meter } from '@/components/Songs/meter'
import { MeterStepper } from '@/components/Songs/meter-stepper'
import { joinFacts, useSongFacts } from '@/components/Songs/use-song-facts'
import { useFormat } from '@/locales/format'
import type { Judging } from './use-judging'

function TwinLine({ twin }: { twin: PublishedTwin }): ReactElement {
	const { t } = useTranslation()
	const packs = twin.packs.map(({ title }) => title).join(' · ')
	const hidden = twin.bringsBackPlays ? 'songs.twins.revived' : 'songs.twins.hidden'
	return (
		<Text testID='published-twin' variant='caption' color={packs ? '$color' : '$warning'}>
			{packs ? t('songs.twins.publishedIn', { packs }) : t(hidden)}
		</Text>
	)
}

function ChartLine({ chart, judging }: { chart: ReviewedChart; judging?: Judging }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const shown = { ...chart, difficulty: judging?.difficultyOf(chart) ?? chart.difficulty }
	const fileMeter = chart.clampedFrom ?? chart.difficulty
	const twin = judging?.twinOf(chart)
	const correct = judging?.correct
	return (
		<XStack
			testID='reviewed-chart'
			paddingLeft='$lg'
			paddingRight={correct ? '$xs' : '$lg'}
			paddingBottom='$sm'
		>
			<YStack flex={1}>
				<ChartName wrap variant='label' chart={shown} />
				<Text variant='caption'>
					{t('songs.review.notesPerSecond', {
						rate: format.number(Math.round(chart.notesPerSecond * 10) / 10),
					})}
				</Text>
				{fileMeter !== shown.difficulty && (
					<Text variant='caption' color='$warning'>
						{t('songs.findings.clampedFrom', { meter: fileMeter })}
					</Text>
				)}
				{twin && <TwinLine twin={twin} />}
			</YStack>
			{correct ? (
				<MeterStepper chart={shown} onChange={(meter) => correct(chart.id, meter)} />
			) : (
				<Meter chart={shown} />
			)}
		</XStack>
	)
}

interface ReviewedSongProps {
	song: SharedPack['songs'][number]
	judging?: Judging
}

export function ReviewedSong({ song, judging }: ReviewedSongProps): ReactElement {
	const facts = useSongFacts()
	return (
		<YStack>
			<Divider />
			<Row
				wrap
				testID='reviewed-song'
				title={songTitle(song)}
				subtitle={joinFacts(song.artist, facts.timing(song))}
			/>
			{song.charts.map((chart) => (
				<ChartLine key={chart.id} chart={chart} judging={judging} />
			))}
		</YStack>
	)
}
