import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { AccessibilityActionEvent } from 'react-native'
import { useStore, type StoreApi } from 'zustand'
import { Icon, Text, XStack, YStack } from '@/components/common'
import { LINE_HEIGHT } from '@/configs/styling/fonts'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { useScrub } from '@/hooks/use-scrub'
import { useFormat } from '@/locales/format'
import { playHaptic } from '@/services/haptics'
import { marksOf, rankAtShare, shareOfRank } from './strip-scale'

export const STRIP_WIDTH = SIZE.touch

const INSET = SPACE.xl
const LANE = {
	position: 'absolute',
	right: '$xs',
	width: SPACE.xxl,
	borderRadius: '$full',
} as const
const STEPS = [{ name: 'increment' }, { name: 'decrement' }]

function topAt(rank: number, total: number, length: number, height: number): number {
	return INSET + shareOfRank(rank, total) * length - height / 2
}

interface MarksProps {
	total: number
	myRank: number | null
	length: number
}

/** The scale, which stays as it is while the list scrolls. */
function Marks({ total, myRank, length }: MarksProps): ReactElement[] {
	const { short } = useFormat()
	const topOf = (rank: number): number => topAt(rank, total, length, LINE_HEIGHT.xs)
	const isClearOfMe = (mark: number): boolean =>
		myRank === null || Math.abs(topOf(mark) - topOf(myRank)) >= LINE_HEIGHT.xs
	const marks = marksOf(total).filter(isClearOfMe)
	return [
		...marks.map((mark) => (
			<Text
				key={mark}
				variant='caption'
				color='$color'
				allowFontScaling={false}
				{...LANE}
				textAlign='center'
				fontSize='$xxs'
				style={{ top: topOf(mark) }}
			>
				{short(mark)}
			</Text>
		)),
		<XStack key='last' {...LANE} style={{ top: topOf(total) }} justifyContent='center'>
			<Icon name='arrow-collapse-down' size='xs' tone='muted' />
		</XStack>,
	]
}

interface RankStripProps {
	total: number
	myRank: number | null
	/** The rank at the top of the screen. A store, so that scrolling redraws the strip alone. */
	shownRank: StoreApi<number>
	onChoose: (rank: number) => void
}

export function RankStrip({ total, myRank, shownRank, onChoose }: RankStripProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const shown = useStore(shownRank)
	const [length, setLength] = useState(0)
	const rankAt = (offset: number): number => rankAtShare((offset - INSET) / length, total)
	const { offset, handlers } = useScrub('Y', (released) => onChoose(rankAt(released)))
	const aimed = offset === null ? null : rankAt(offset)
	const marks = marksOf(total)
	const marksPassed = aimed === null ? 0 : marks.filter((mark) => mark <= aimed).length

	useEffect(() => {
		if (marksPassed > 0) playHaptic('selection')
	}, [marksPassed])

	const topOf = (rank: number, height: number): number => topAt(rank, total, length, height)

	function step({ nativeEvent }: AccessibilityActionEvent): void {
		const direction = nativeEvent.actionName === 'increment' ? 1 : -1
		onChoose(rankAtShare(shareOfRank(shown, total) + direction / marks.length, total))
	}

	return (
		<YStack
			testID='rank-strip'
			accessible
			role='slider'
			aria-label={t('rankings.strip')}
			aria-valuemin={1}
			aria-valuemax={total}
			aria-valuenow={shown}
			accessibilityActions={STEPS}
			onAccessibilityAction={step}
			onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.height - 2 * INSET)}
			position='absolute'
			top={0}
			right={0}
			bottom={0}
			width={STRIP_WIDTH}
			{...handlers}
		>
			<YStack flex={1} pointerEvents='none' userSelect='none'>
				<YStack {...LANE} top='$sm' bottom='$sm' backgroundColor='$surface' />
				<YStack
					{...LANE}
					style={{ top: topOf(aimed ?? shown, SIZE.badge) }}
					height='$badge'
					backgroundColor='$borderColor'
				/>
				<Marks total={total} myRank={myRank} length={length} />
				{myRank !== null && (
					<XStack
						{...LANE}
						style={{ top: topOf(myRank, SIZE.badge) }}
						height='$badge'
						justifyContent='center'
						backgroundColor='$primary'
					>
						<Icon name='account' size='xs' tone='onPrimary' />
					</XStack>
				)}
				{aimed !== null && (
					<XStack
						position='absolute'
						style={{ top: topOf(aimed, SIZE.touch) }}
						right='$row'
						width='$dialog'
						height='$touch'
						justifyContent='flex-end'
					>
						<XStack
							height='$touch'
							paddingHorizontal='$lg'
							borderRadius='$full'
							backgroundColor='$primary'
						>
							<Text testID='rank-strip-aim' variant='heading' color='$onPrimary'>
								{t('rankings.rank', { rank: format.number(aimed) })}
							</Text>
						</XStack>
					</XStack>
				)}
			</YStack>
		</YStack>
	)
}
