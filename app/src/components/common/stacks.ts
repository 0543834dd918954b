import { styled, View } from '@tamagui/core'

export const YStack = styled(View, { flexDirection: 'column' })

export const XStack = styled(View, { flexDirection: 'row', alignItems: 'center' })

export const Card = styled(YStack, {
	backgroundColor: '$surface',
	borderColor: '$borderColor',
	borderWidth: 1,
	borderRadius: '$lg',
	padding: '$lg',
	gap: '$md',
	overflow: 'hidden',
})

export const Divider = styled(View, { height: '$hairline', backgroundColor: '$borderColor' })
