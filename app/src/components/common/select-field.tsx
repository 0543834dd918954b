import type { ReactElement, ReactNode } from 'react'
import { FieldFrame } from './form-field'
import { Icon } from './icon'
import { InputFrame } from './input'
import { Text } from './text'
import { Touchable } from './touchable'

interface SelectFieldProps {
	testID: string
	label: string
	/** Empty while nothing is chosen. */
	value: string
	placeholder: string
	leading?: ReactNode
	hint?: string
	problem?: string
	onPress: () => void
}

/** Looks like a text field, and opens a sheet or a picker. */
export function SelectField({
	value,
	placeholder,
	leading,
	onPress,
	...frame
}: SelectFieldProps): ReactElement {
	const shown = value || placeholder
	return (
		<FieldFrame {...frame}>
			<Touchable
				testID={frame.testID}
				aria-label={`${frame.label}: ${shown}`}
				onPress={onPress}
			>
				<InputFrame
					paddingRight='$md'
					borderColor={frame.problem ? '$danger' : '$borderColor'}
				>
					{leading}
					<Text flex={1} numberOfLines={1} color={value ? '$color' : '$muted'}>
						{shown}
					</Text>
					<Icon name='chevron-down' tone='muted' />
				</InputFrame>
			</Touchable>
		</FieldFrame>
	)
}
