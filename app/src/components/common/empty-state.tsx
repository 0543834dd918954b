import type { ComponentProps, ReactElement } from 'react'
import type { ColorName } from '@/configs/styling/palettes'
import { Button } from './button'
import { Icon, type IconName } from './icon'
import { YStack } from './stacks'
import { Text } from './text'

export interface EmptyStateProps {
	icon: IconName
	tone?: ColorName
	title: string
	/** What to do next. */
	hint?: string
	action?: ComponentProps<typeof Button>
	testID?: string
}

export function EmptyState({
	icon,
	tone = 'primary',
	title,
	hint,
	action,
	testID = 'empty-state',
}: EmptyStateProps): ReactElement {
	return (
		<YStack
			testID={testID}
			flexGrow={1}
			alignItems='center'
			justifyContent='center'
			gap='$sm'
			padding='$xxl'
		>
			<YStack
				padding='$lg'
				marginBottom='$xs'
				borderRadius='$full'
				backgroundColor='$highlight'
			>
				<Icon name={icon} size='lg' tone={tone} />
			</YStack>
			<Text variant='title' textAlign='center'>
				{title}
			</Text>
			{hint !== undefined && (
				<Text color='$muted' textAlign='center' maxWidth='$dialog'>
					{hint}
				</Text>
			)}
			{action && (
				<YStack marginTop='$md'>
					<Button {...action} />
				</YStack>
			)}
		</YStack>
	)
}
