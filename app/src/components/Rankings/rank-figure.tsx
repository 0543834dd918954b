import type { ReactElement } from 'react'
import { Text, YStack } from '@/components/common'
import { ARTWORK_INK } from '@/configs/styling/artwork'
import { FONT_SIZE, LINE_HEIGHT } from '@/configs/styling/fonts'
import { PALETTES } from '@/configs/styling/palettes'
import { PICTURE_SIZE } from '@/configs/styling/tokens'
import { useFormat } from '@/locales/format'

const MEDALS = ['gold', 'silver', 'bronze'] as const
/** Of the font size, for a tabular digit and for a separator. */
const DIGIT_WIDTH = 0.64
const SEPARATOR_WIDTH = 0.3
/** Room for the longest movement, such as "↑999K". */
const NARROWEST = 40

/** The width of a column that holds every rank up to this one. */
export function rankColumnWidth(lastRank: number, fontScale: number): number {
	const digits = String(lastRank).length
	const ems = digits * DIGIT_WIDTH + Math.floor((digits - 1) / 3) * SEPARATOR_WIDTH
	return Math.ceil(Math.max(ems * FONT_SIZE.sm, NARROWEST) * fontScale)
}

export function medalOf(rank: number): (typeof MEDALS)[number] | undefined {
	return MEDALS[rank - 1]
}

export function RankFigure({ rank }: { rank: number }): ReactElement {
	const format = useFormat()
	const medal = medalOf(rank)
	if (!medal) {
		return (
			<Text testID='rank' variant='label'>
				{format.number(rank)}
			</Text>
		)
	}
	// The light theme's metals are darkened to be read as text. A disc keeps its shine.
	const backgroundColor = PALETTES.dark[medal]
	return (
		<YStack
			testID='medal'
			minWidth={PICTURE_SIZE.xs}
			minHeight={PICTURE_SIZE.xs}
			alignItems='center'
			justifyContent='center'
			borderRadius='$full'
			backgroundColor={backgroundColor}
		>
			<Text
				testID='rank'
				variant='strong'
				maxFontSizeMultiplier={PICTURE_SIZE.xs / LINE_HEIGHT.md}
				color={ARTWORK_INK}
			>
				{rank}
			</Text>
		</YStack>
	)
}
