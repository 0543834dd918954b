import { HeaderTitle } from '@react-navigation/elements'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { FONT_SIZE, fontFace } from '@/configs/styling/fonts'
import { SIZE, SPACE } from '@/configs/styling/tokens'

/** Back and the two buttons at the right. The stock title leaves room for only one of those. */
const BUTTONS_WIDTH = 3 * SIZE.touch + SPACE.xxl

export function ChatHeading({ title }: { title: string }): ReactElement {
	const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH
	return (
		<HeaderTitle style={{ ...fontFace(700), fontSize: FONT_SIZE.lg, maxWidth }}>
			{title}
		</HeaderTitle>
	)
}
