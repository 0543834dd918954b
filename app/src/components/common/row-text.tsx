import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import { FONT_SIZE, fontFace, LINE_HEIGHT } from '@/configs/styling/fonts'
import { PALETTES, type ColorName } from '@/configs/styling/palettes'
import { useThemeName } from '@/stores/theme'
import { mapValues } from '@/utils/map-values'
import { TEXT_VARIANTS, type TextVariant } from './text'

const LOOKS = StyleSheet.create(
	mapValues(TEXT_VARIANTS, ({ size, weight }): TextStyle => ({
		...fontFace(weight),
		fontSize: FONT_SIZE[size],
		lineHeight: LINE_HEIGHT[size],
		fontVariant: ['tabular-nums'],
	})),
)

const TONES = mapValues(PALETTES, (palette) =>
	StyleSheet.create(mapValues(palette, (color) => ({ color }))),
)

interface RowTextProps extends TextProps {
	variant: TextVariant
	tone?: ColorName
}

/** `Text` with its styles worked out in advance, for rows that are redrawn a screenful at a time. */
export function RowText({ variant, tone, style, ...props }: RowTextProps): ReactElement {
	const tones = TONES[useThemeName()]
	const color = tones[tone ?? TEXT_VARIANTS[variant].tone]
	return <Text {...props} style={[LOOKS[variant], color, style]} />
}
