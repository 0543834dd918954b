import type { ReactElement, ReactNode } from 'react'
import type { ColorName } from '@/configs/styling/palettes'
import { XStack, YStack } from './stacks'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
	title: string
	tone?: ColorName
	/** Marks straight after the title, such as a flag. */
	titleSuffix?: ReactNode
	subtitle?: ReactNode
	/** Lets the title and the second line wrap, where the row's height is free. */
	wrap?: boolean
	leading?: ReactNode
	/** A figure or an icon at the right, pressed with the row. */
	trailing?: ReactNode
	/** Buttons of their own at the right. */
	actions?: ReactNode
	/** Washes the row in the accent: this one is you. */
	highlighted?: boolean
}

export function Row({
	title,
	tone = 'color',
	titleSuffix,
	subtitle,
	wrap = false,
	leading,
	trailing,
	actions,
	highlighted = false,
	...press
}: RowProps): ReactElement {
	const lines = wrap ? undefined : 1
	const content = (
		<XStack minHeight='$row' gap='$md' paddingHorizontal='$lg' paddingVertical='$sm'>
			{leading}
			<YStack flex={1}>
				<XStack gap='$xs'>
					<Text
						variant='strong'
						color={`$${tone}`}
						numberOfLines={lines}
						flexShrink={1}
						minWidth={0}
					>
						{title}
					</Text>
					{titleSuffix}
				</XStack>
				{typeof subtitle === 'string' ? (
					<Text variant='quiet' numberOfLines={lines}>
						{subtitle}
					</Text>
				) : (
					subtitle
				)}
			</YStack>
			{trailing}
		</XStack>
	)
	return (
		<XStack backgroundColor={highlighted ? '$highlight' : undefined}>
			{(press.onPress ?? press.onLongPress) ? (
				<Touchable flex={1} {...press}>
					{content}
				</Touchable>
			) : (
				<YStack testID={press.testID} flex={1}>
					{content}
				</YStack>
			)}
			{actions && (
				<XStack gap='$xs' paddingRight='$md'>
					{actions}
				</XStack>
			)}
		</XStack>
	)
}
