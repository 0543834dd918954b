import type { OwnPlay } from '@rhythm/core/contract/results'
import { isNewBest } from '@rhythm/core/rules/play-session'
import { useState, type ReactElement } from 'react'
import Svg, { Circle, Line, Polyline } from 'react-native-svg'
import { useRecentPlays } from '@/api/queries/results'
import { Card, Text, XStack, YStack } from '@/components/common'
import { nearestIndex, type Point } from '@/components/RankHistory/plot'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { useScrub } from '@/hooks/use-scrub'
import { usePalette } from '@/stores/theme'
import { useWords } from './result-facts'

const HEIGHT = SIZE.row
/** Keeps the dots at the edges whole. */
const INSET = SPACE.sm

/** Attempts are evenly spaced, since ten in one evening would be one dot on a scale of months. */
function pointsOf(attempts: OwnPlay[], width: number): Point[] {
	const scores = attempts.map(({ score }) => score)
	const [low, high] = [Math.min(...scores), Math.max(...scores)]
	return scores.map((score, index) => ({
		x: INSET + (index / (scores.length - 1)) * (width - 2 * INSET),
		y: INSET + (high === low ? 0.5 : (high - score) / (high - low)) * (HEIGHT - 2 * INSET),
	}))
}

/** The player's latest attempts at a chart, with new bests in gold. A finger on it reads one out. */
export function Attempts({ chartId }: { chartId: string }): ReactElement | null {
	const { t, format } = useWords()
	const palette = usePalette()
	const [width, setWidth] = useState(0)
	const { offset, handlers } = useScrub('X')
	const attempts = [...useRecentPlays(chartId)].reverse()
	const points = pointsOf(attempts, width)
	const chosen = offset === null ? attempts.length - 1 : nearestIndex(points, offset)
	const [attempt, dot] = [attempts[chosen], points[chosen]]
	if (!attempt || !dot) return null

	const best = format.number(Math.max(...attempts.map(({ score }) => score)))
	return (
		<Card testID='attempts' marginHorizontal='$lg' marginVertical='$xs' padding='$md' gap='$xs'>
			<XStack justifyContent='space-between' flexWrap='wrap' columnGap='$sm'>
				<Text variant='label'>{t('results.attempts.title')}</Text>
				<Text testID='attempt' variant='caption'>
					{`${format.number(attempt.score)} · ${format.dateTime(attempt.playedAt)}`}
				</Text>
			</XStack>
			{attempts.length > 1 && (
				<YStack
					testID='attempts-plot'
					accessible
					role='img'
					aria-label={t('results.attempts.summary', { count: attempts.length, best })}
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					{...handlers}
				>
					<YStack height={HEIGHT} pointerEvents='none'>
						{width > 0 && (
							<Svg width={width} height={HEIGHT}>
								<Line
									x1={dot.x}
									x2={dot.x}
									y2={HEIGHT}
									stroke={palette.borderColor}
								/>
								<Polyline
									points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
									fill='none'
									stroke={palette.primary}
									strokeWidth={SPACE.xxs}
									strokeLinejoin='round'
								/>
								{attempts.map((play, index) => (
									<Circle
										key={play.id}
										cx={points[index]?.x}
										cy={points[index]?.y}
										r={isNewBest(play) ? SPACE.xs + 1 : SIZE.indicator}
										fill={isNewBest(play) ? palette.gold : palette.primary}
									/>
								))}
							</Svg>
						)}
					</YStack>
				</YStack>
			)}
		</Card>
	)
}
