import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Icon } from './icon'
import { XStack, YStack } from './stacks'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

interface HeadingProps {
	title: string
	testID: string
	/** Adds the arrow that leads to the whole list. */
	onPress?: () => void
}

export function Heading({ title, testID, onPress }: HeadingProps): ReactElement {
	const line = (
		<XStack minHeight='$touch' gap='$xs' paddingHorizontal='$lg'>
			<Text variant='heading' role='heading' aria-level={2} flexShrink={1}>
				{title}
			</Text>
			{onPress && <Icon name='arrow-right' />}
		</XStack>
	)
	if (!onPress) return line
	return (
		<Touchable testID={testID} onPress={onPress}>
			{line}
		</Touchable>
	)
}

/** A heading over a short run of cards. Every card is mounted, so give it 20 or so. */
export function Rail({
	children,
	testID,
	...heading
}: PropsWithChildren<HeadingProps>): ReactElement {
	return (
		<YStack testID={testID} gap='$xs'>
			<Heading testID={`${testID}-heading`} {...heading} />
			<ScrollView horizontal showsHorizontalScrollIndicator={false}>
				<XStack alignItems='flex-start' gap='$sm' paddingHorizontal='$md'>
					{children}
				</XStack>
			</ScrollView>
		</YStack>
	)
}

interface RailCardProps extends Omit<TouchableProps, 'children' | 'style'> {
	/** An `Avatar` or `Cover` of size `lg`. */
	picture: ReactNode
	title: string
	subtitle?: string
}

export function RailCard({ picture, title, subtitle, ...press }: RailCardProps): ReactElement {
	return (
		<Touchable feedback='shrink' width='$tile' alignItems='center' {...press}>
			{picture}
			<Text variant='label' numberOfLines={1} marginTop='$xs' maxWidth='100%'>
				{title}
			</Text>
			{subtitle !== undefined && (
				<Text variant='caption' numberOfLines={1} maxWidth='100%'>
					{subtitle}
				</Text>
			)}
		</Touchable>
	)
}
