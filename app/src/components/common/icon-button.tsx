import type { ReactElement } from 'react'
import type { ColorName } from '@/configs/styling/palettes'
import { Badge } from './badge'
import { Icon, type IconName } from './icon'
import { YStack } from './stacks'
import { Touchable, type TouchableProps } from './touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
	icon: IconName
	label: string
	tone?: ColorName
	/** A count on the corner. Say it in the label too. */
	badge?: number
}

export function IconButton({
	icon,
	label,
	tone = 'primary',
	badge = 0,
	...props
}: IconButtonProps): ReactElement {
	return (
		<Touchable feedback='shrink' aria-label={label} {...props}>
			<YStack width='$touch' height='$touch' alignItems='center' justifyContent='center'>
				<Icon name={icon} tone={tone} />
				<YStack position='absolute' top={0} right={0}>
					<Badge count={badge} />
				</YStack>
			</YStack>
		</Touchable>
	)
}
