import type { ReactElement } from 'react'
import { Button } from './button'
import { Card, XStack, YStack } from './stacks'
import { Text } from './text'

interface OfferCardProps {
	/** The buttons get `<testID>-accept` and `<testID>-decline`. */
	testID: string
	title: string
	hint: string
	acceptLabel: string
	declineLabel: string
	/** Whether the answer goes to the server. */
	writes?: boolean
	onAccept: () => void
	onDecline: () => void
}

/** A question that waits on the page, where a dialog would be in the way. */
export function OfferCard({
	testID,
	title,
	hint,
	writes,
	...answers
}: OfferCardProps): ReactElement {
	return (
		<Card testID={testID} borderColor='$primary'>
			<YStack gap='$xs'>
				<Text variant='strong'>{title}</Text>
				<Text variant='quiet'>{hint}</Text>
			</YStack>
			<XStack gap='$sm'>
				<Button
					compact
					grow
					writes={writes}
					testID={`${testID}-accept`}
					label={answers.acceptLabel}
					onPress={answers.onAccept}
				/>
				<Button
					compact
					grow
					writes={writes}
					testID={`${testID}-decline`}
					variant='plain'
					tone='muted'
					label={answers.declineLabel}
					onPress={answers.onDecline}
				/>
			</XStack>
		</Card>
	)
}
