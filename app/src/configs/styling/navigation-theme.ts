import type { Theme } from '@react-navigation/native'
import { fontFace } from './fonts'
import { PALETTES, type ThemeName } from './palettes'

export function navigationTheme(name: ThemeName): Theme {
	const palette = PALETTES[name]
	return {
		dark: name !== 'light',
		colors: {
			primary: palette.primary,
			background: palette.background,
			card: palette.background,
			text: palette.color,
			border: palette.borderColor,
			notification: palette.danger,
		},
		fonts: {
			regular: fontFace(400),
			medium: fontFace(600),
			bold: fontFace(700),
			heavy: fontFace(700),
		},
	}
}
