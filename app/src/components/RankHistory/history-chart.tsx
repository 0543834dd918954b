import type { RankOnDay } from '@rhythm/core/contract/rank-history'
import { useId, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { Card, Text, XStack, YStack } from '@/components/common'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { useScrub } from '@/hooks/use-scrub'
import { useFormat } from '@/locales/format'
import { usePalette } from '@/stores/theme'
import { firstDayBefore, nearestIndex, plotOf, type Measure, type Point } from './plot'

const HEIGHT = SIZE.textArea
/** Keeps the dots at the edges whole. */
const INSET = SPACE.sm
const WASH_OPACITY = 0.3

interface HistoryChartProps {
	measure: Measure
	days: RankOnDay[]
	latest: RankOnDay
	peakDay: string | undefined
}

/** One measure over 90 days. A finger on it reads out the day beneath. */
export function HistoryChart({ measure, days, latest, peakDay }: HistoryChartProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const palette = usePalette()
	const wash = useId()
	const [width, setWidth] = useState(0)
	const { offset, handlers } = useScrub('X')

	const { points, best, worst } = plotOf(days, measure, latest.day)
	const span = width - 2 * INSET
	const drawn = points.map(({ x, y }): Point => ({
		x: INSET + x * span,
		y: INSET + y * (HEIGHT - 2 * INSET),
	}))
	const index = offset === null ? days.length - 1 : nearestIndex(drawn, offset)
	const [day, dot] = [days[index] ?? latest, drawn[index]]
	const peak = drawn[days.findIndex((each) => each.day === peakDay)]
	const line = `M${drawn.map(({ x, y }) => `${x} ${y}`).join('L')}`
	const ink = measure === 'rank' ? palette.primary : palette.success
	const show = (value: number): string =>
		measure === 'rank'
			? t('rankings.rank', { rank: format.number(value) })
			: format.rating(value)
	const title = t(`rankings.history.${measure}`)
	const range = t('rankings.history.range', { best: show(best), worst: show(worst) })

	return (
		<Card testID={`history-${measure}`} gap='$xs'>
			<XStack justifyContent='space-between' flexWrap='wrap' columnGap='$sm'>
				<Text variant='label'>{title}</Text>
				<Text variant='quiet'>{format.utcDay(day.day)}</Text>
			</XStack>
			<Text testID={`history-${measure}-value`} variant='heading'>
				{show(day[measure])}
			</Text>
			<Text variant='caption'>{range}</Text>
			<YStack
				testID={`history-${measure}-plot`}
				accessible
				role='img'
				aria-label={`${title}: ${range}`}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				{...handlers}
			>
				<YStack height={HEIGHT} pointerEvents='none'>
					{width > 0 && dot && (
						<Svg width={width} height={HEIGHT}>
							<Defs>
								<LinearGradient id={wash} x1='0' y1='0' x2='0' y2='1'>
									<Stop offset='0' stopColor={ink} stopOpacity={WASH_OPACITY} />
									<Stop offset='1' stopColor={ink} stopOpacity={0} />
								</LinearGradient>
							</Defs>
							<Line x2={width} y1={HEIGHT} y2={HEIGHT} stroke={palette.muted} />
							<Path d={`${line}V${HEIGHT}H${drawn[0]?.x}Z`} fill={`url(#${wash})`} />
							<Path
								d={line}
								fill='none'
								stroke={ink}
								strokeWidth={SPACE.xxs}
								strokeLinejoin='round'
							/>
							{offset !== null && (
								<Line x1={dot.x} x2={dot.x} y2={HEIGHT} stroke={palette.muted} />
							)}
							{measure === 'rank' && peak && (
								<Circle cx={peak.x} cy={peak.y} r={INSET - 1} fill={palette.gold} />
							)}
							<Circle cx={dot.x} cy={dot.y} r={SPACE.xs} fill={ink} />
						</Svg>
					)}
				</YStack>
			</YStack>
			<XStack justifyContent='space-between'>
				<Text variant='caption'>{format.utcDay(firstDayBefore(latest.day))}</Text>
				<Text variant='caption'>{format.utcDay(latest.day)}</Text>
			</XStack>
		</Card>
	)
}
