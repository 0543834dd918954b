import { createTamagui, createTokens } from '@tamagui/core'
import { figtree } from './fonts'
import { PALETTES } from './palettes'
import { RADIUS, SIZE, SPACE } from './tokens'

export const tamaguiConfig = createTamagui({
	tokens: createTokens({ space: SPACE, size: SIZE, radius: RADIUS, zIndex: { raised: 1 } }),
	themes: PALETTES,
	fonts: { body: figtree },
	settings: {
		defaultFont: 'body',
		defaultPosition: 'relative',
		styleCompat: 'react-native',
		disableSSR: true,
	},
})

type AppConfig = typeof tamaguiConfig

declare module '@tamagui/core' {
	interface TamaguiCustomConfig extends AppConfig {}
}
