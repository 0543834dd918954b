import { styled, View as TamaguiView } from '@tamagui/core'
import { View, type ViewProps } from 'react-native'
import { withLook } from './with-look'

export const YStack = withLook<ViewProps>(View, TamaguiView)

export const XStack = withLook<ViewProps>(
	View,
	styled(TamaguiView, { flexDirection: 'row', alignItems: 'center' }),
)

export const Card = withLook<ViewProps>(
	View,
	styled(TamaguiView, {
		backgroundColor: '$surface',
		borderColor: '$borderColor',
		borderWidth: 1,
		borderRadius: '$lg',
		padding: '$lg',
		gap: '$md',
		overflow: 'hidden',
	}),
)

export const Divider = withLook<ViewProps>(
	View,
	styled(TamaguiView, { height: '$hairline', backgroundColor: '$borderColor' }),
)
