import { isWeb, styled, Text as BaseText } from '@tamagui/core'

export const Text = styled(BaseText, {
	fontFamily: '$body',
	color: '$color',
	// The page's style sheet does the same in a browser.
	...(!isWeb && { fontVariant: ['tabular-nums'] }),
	variants: {
		variant: {
			display: { fontSize: '$xxl', lineHeight: '$xxl', fontWeight: '700' },
			heading: { fontSize: '$xl', lineHeight: '$xl', fontWeight: '700' },
			title: { fontSize: '$lg', lineHeight: '$lg', fontWeight: '700' },
			strong: { fontSize: '$md', lineHeight: '$md', fontWeight: '700' },
			body: { fontSize: '$md', lineHeight: '$md', fontWeight: '400' },
			label: { fontSize: '$sm', lineHeight: '$sm', fontWeight: '600' },
			quiet: { fontSize: '$sm', lineHeight: '$sm', fontWeight: '400', color: '$muted' },
			caption: { fontSize: '$xs', lineHeight: '$xs', fontWeight: '400', color: '$muted' },
			tag: { fontSize: '$xs', lineHeight: '$xs', fontWeight: '700' },
		},
	} as const,
	defaultVariants: { variant: 'body' },
})
