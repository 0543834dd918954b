import type { ReactElement } from 'react'
import { Icon, type IconName } from './icon'
import { XStack } from './stacks'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

interface FilterButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
	icon: IconName
	label: string
	/** Whether it narrows the list now. */
	active?: boolean
	/** Shows that it opens a sheet, where others toggle. */
	opens?: boolean
}

export function FilterButton({
	icon,
	label,
	active = false,
	opens = false,
	...press
}: FilterButtonProps): ReactElement {
	const tone = active ? 'primary' : 'muted'
	return (
		<Touchable
			feedback='shrink'
			role={opens ? 'button' : 'switch'}
			aria-checked={opens ? undefined : active}
			flexShrink={1}
			{...press}
		>
			<XStack minHeight='$touch' minWidth='$touch' gap='$xs' paddingHorizontal='$sm'>
				<Icon name={icon} size='sm' tone={tone} />
				<Text variant='label' color={`$${tone}`} numberOfLines={1} flexShrink={1}>
					{label}
				</Text>
				{opens && <Icon name='chevron-down' size='sm' tone={tone} />}
			</XStack>
		</Touchable>
	)
}
