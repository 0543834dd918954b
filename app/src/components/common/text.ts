import { isWeb, styled, Text as BaseText } from '@tamagui/core'
import { mapValues } from '@/utils/map-values'

export const TEXT_VARIANTS = {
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

export const Text = styled(BaseText, {
	fontFamily: '$body',
	// The page's style sheet does the same in a browser.
	...(!isWeb && { fontVariant: ['tabular-nums'] }),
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
