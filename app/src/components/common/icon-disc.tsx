import type { ReactElement } from 'react'
import { PICTURE_SIZE } from '@/configs/styling/tokens'
import { Icon, type IconName } from './icon'
import { YStack } from './stacks'

/** An icon in an avatar's place, so that it lines up with the avatars around it. */
export function IconDisc({
	icon,
	size = 'sm',
}: {
	icon: IconName
	size?: 'sm' | 'lg'
}): ReactElement {
	return (
		<YStack
			width={PICTURE_SIZE[size]}
			height={PICTURE_SIZE[size]}
			alignItems='center'
			justifyContent='center'
			borderRadius='$full'
			backgroundColor='$highlight'
		>
			<Icon name={icon} size={size === 'lg' ? 'lg' : 'md'} tone='primary' />
		</YStack>
	)
}
