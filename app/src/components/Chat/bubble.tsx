import type { ReactElement } from 'react'
import { Text, Touchable, XStack, YStack } from '@/components/common'

interface BubbleProps {
	testID: string
	text: string
	own: boolean
	/** The sender, where it needs saying. */
	name?: string
	/** The time, and how far an own message has got. */
	note: string
	onLongPress?: () => void
}

export function Bubble({ testID, text, own, name, note, onLongPress }: BubbleProps): ReactElement {
	const body = (
		<YStack
			paddingHorizontal='$md'
			paddingVertical='$sm'
			borderRadius='$lg'
			backgroundColor={own ? '$primary' : '$surface'}
		>
			{name !== undefined && (
				<Text variant='label' color='$primary' numberOfLines={1}>
					{name}
				</Text>
			)}
			<Text color={own ? '$onPrimary' : '$color'}>{text}</Text>
			<Text variant='caption' color={own ? '$onPrimary' : '$muted'} textAlign='right'>
				{note}
			</Text>
		</YStack>
	)
	return (
		<XStack
			justifyContent={own ? 'flex-end' : 'flex-start'}
			paddingHorizontal='$lg'
			paddingVertical='$xxs'
		>
			<YStack maxWidth='85%' testID={onLongPress ? undefined : testID}>
				{onLongPress ? (
					<Touchable testID={testID} onLongPress={onLongPress}>
						{body}
					</Touchable>
				) : (
					body
				)}
			</YStack>
		</XStack>
	)
}
