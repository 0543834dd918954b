import { createFont } from '@tamagui/core'
import { Platform } from 'react-native'

const WEB_FAMILY = 'Figtree, system-ui, sans-serif'
const FILES = { 400: 'Figtree-Regular', 600: 'Figtree-SemiBold', 700: 'Figtree-Bold' } as const

export const FONT_SIZE = { xxs: 11, xs: 12, sm: 14, md: 16, lg: 18, xl: 22, xxl: 32 }
export const LINE_HEIGHT = { xxs: 14, xs: 16, sm: 19, md: 22, lg: 24, xl: 28, xxl: 38 }

export const figtree = createFont({
	family: Platform.OS === 'web' ? WEB_FAMILY : FILES[400],
	size: FONT_SIZE,
	lineHeight: LINE_HEIGHT,
	face: { 400: { normal: FILES[400] }, 600: { normal: FILES[600] }, 700: { normal: FILES[700] } },
})

interface FontFace {
	fontFamily: string
	fontWeight: 'normal' | `${keyof typeof FILES}`
}

/** For text that Tamagui does not draw. A phone picks the weight by the file's name. */
export function fontFace(weight: keyof typeof FILES): FontFace {
	return Platform.OS === 'web'
		? { fontFamily: WEB_FAMILY, fontWeight: `${weight}` }
		: { fontFamily: FILES[weight], fontWeight: 'normal' }
}
