import type { ReactElement } from 'react'
import type { ColorName } from '@/configs/styling/palettes'
import { SIZE } from '@/configs/styling/tokens'
import { Icon, type IconName } from './icon'
import { Spinner } from './spinner'
import { XStack } from './stacks'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
	label: string
	icon?: IconName
	/** `filled` is for the one main action of a screen. */
	variant?: 'outlined' | 'filled' | 'plain'
	tone?: ColorName
	/** Narrower, for the end of a row. */
	compact?: boolean
	/** Shares a row's width equally with its neighbours. */
	grow?: boolean
	busy?: boolean
}

export function Button({
	label,
	icon,
	variant = 'outlined',
	tone = 'primary',
	compact = false,
	grow = false,
	busy = false,
	onPress,
	...props
}: ButtonProps): ReactElement {
	const ink = variant === 'filled' ? 'onPrimary' : tone
	return (
		<Touchable
			feedback='shrink'
			aria-label={label}
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			flex={grow ? 1 : undefined}
			{...props}
		>
			<XStack
				justifyContent='center'
				gap='$sm'
				minHeight={compact ? '$touch' : '$control'}
				paddingHorizontal={compact ? '$md' : '$lg'}
				paddingVertical='$xs'
				borderRadius='$md'
				borderWidth={SIZE.outline}
				borderColor={variant === 'plain' ? 'transparent' : `$${tone}`}
				backgroundColor={variant === 'filled' ? `$${tone}` : 'transparent'}
			>
				{busy ? <Spinner tone={ink} /> : icon && <Icon name={icon} size='sm' tone={ink} />}
				<Text
					variant={compact ? 'label' : 'strong'}
					color={`$${ink}`}
					textAlign='center'
					flexShrink={1}
				>
					{label}
				</Text>
			</XStack>
		</Touchable>
	)
}
