import type { ReactElement } from 'react'
import type { ColorName } from '@/configs/styling/palettes'
import { YStack } from './stacks'

interface ProgressBarProps {
	/** From 0 to 1. */
	share: number
	label: string
	tone?: ColorName
	testID?: string
}

export function ProgressBar({
	share,
	label,
	tone = 'primary',
	testID,
}: ProgressBarProps): ReactElement {
	const percent = Math.floor(Math.min(Math.max(share, 0), 1) * 100)
	return (
		<YStack
			testID={testID}
			role='progressbar'
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			height='$bar'
			borderRadius='$full'
			backgroundColor='$borderColor'
			overflow='hidden'
		>
			<YStack
				flex={1}
				width={`${percent}%`}
				borderRadius='$full'
				backgroundColor={`$${tone}`}
			/>
		</YStack>
	)
}
