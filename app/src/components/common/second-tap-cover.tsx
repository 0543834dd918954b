import type { ReactElement } from 'react'
import { SIZE } from '@/configs/styling/tokens'
import { useTapCover } from '@/stores/second-tap'
import { YStack } from './stacks'

/** An invisible band that takes the second tap. Each window has one, as its last child. */
export function SecondTapCover(): ReactElement | null {
	const { y } = useTapCover()
	if (y === null) return null
	return (
		<YStack
			testID='second-tap-cover'
			collapsable={false}
			position='absolute'
			left={0}
			right={0}
			top={y - SIZE.control / 2}
			height='$control'
			zIndex='$raised'
		/>
	)
}
