import type { NowPlaying, PlayResult } from '@rhythm/core/contract/results'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { MAX_SCORE } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import {
	ChartName,
	Chip,
	Cover,
	GradeBadge,
	ProgressBar,
	Text,
	XStack,
	YStack,
} from '@/components/common'
import { Facts, WhyItFell } from './facts'
import { bestFact, placeFact, ratingFacts, useWords } from './result-facts'

/** On a shorter screen the large cover would push the result out of sight. */
const ROOM_FOR_LARGE_COVER = 700

function Result({ result }: { result: PlayResult }): ReactElement {
	const words = useWords()
	const score = words.format.number(result.score)
	return (
		<YStack gap='$sm'>
			<XStack gap='$sm'>
				<Text testID='result-score' variant='display'>
					{score}
				</Text>
				<GradeBadge grade={result.grade} />
			</XStack>
			<ProgressBar share={result.score / MAX_SCORE} label={score} />
			<YStack gap='$xxs'>
				<Facts
					testID='result'
					variant='label'
					facts={[bestFact(words, result), placeFact(words, result)]}
				/>
				<Facts testID='result' variant='label' facts={ratingFacts(words, result)} />
				<WhyItFell play={result} />
			</YStack>
		</YStack>
	)
}

/** The song in progress or the last result, as large as the screen allows. */
export function NowPlayingHead({
	playing: { chart, result },
}: {
	playing: NowPlaying
}): ReactElement | null {
	const { t } = useWords()
	const { height } = useWindowDimensions()
	const song = chart ?? result?.chart
	if (!song) return null
	return (
		<YStack gap='$md' paddingHorizontal='$lg'>
			<YStack alignItems='center' paddingVertical='$sm'>
				<Cover
					id={song.songId}
					url={song.coverUrl}
					size={height < ROOM_FOR_LARGE_COVER ? 'xl' : 'hero'}
				/>
			</YStack>
			<XStack gap='$md'>
				<YStack flex={1}>
					<Text testID='now-playing-title' variant='heading' numberOfLines={2}>
						{songTitle(song)}
					</Text>
					<ChartName chart={song} detail={song.artist} />
				</YStack>
				{chart && (
					<Chip tone='success' icon='equalizer' label={t('results.dock.playing')} />
				)}
			</XStack>
			{!chart && result && <Result result={result} />}
		</YStack>
	)
}
