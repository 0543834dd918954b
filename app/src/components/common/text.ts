import { styled, Text as TamaguiText } from '@tamagui/core'
import { Text as NativeText, type TextProps } from 'react-native'
import { mapValues } from '@/utils/map-values'
import { withLook, type TextLook } from './with-look'

const TEXT_VARIANTS = {
	display: { size: 'xxl', weight: 700, tone: 'color' },
	heading: { size: 'xl', weight: 700, tone: 'color' },
	title: { size: 'lg', weight: 700, tone: 'color' },
	strong: { size: 'md', weight: 700, tone: 'color' },
	body: { size: 'md', weight: 400, tone: 'color' },
	label: { size: 'sm', weight: 600, tone: 'color' },
	quiet: { size: 'sm', weight: 400, tone: 'muted' },
	caption: { size: 'xs', weight: 400, tone: 'muted' },
	tag: { size: 'xs', weight: 700, tone: 'color' },
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS

const definition = styled(TamaguiText, {
	fontFamily: '$body',
	fontVariant: ['tabular-nums'],
	variants: {
		variant: mapValues(
			TEXT_VARIANTS,
			({ size, weight, tone }) =>
				({
					fontSize: `$${size}`,
					lineHeight: `$${size}`,
					fontWeight: `${weight}`,
					color: `$${tone}`,
				}) as const,
		),
	} as const,
	defaultVariants: { variant: 'body' },
})

export const Text = withLook<TextProps, TextLook & { variant?: TextVariant }>(
	NativeText,
	definition,
)
