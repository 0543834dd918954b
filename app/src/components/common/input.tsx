import { styled, View as TamaguiView } from '@tamagui/core'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { View, type TextInput, type TextInputProps, type ViewProps } from 'react-native'
import { FONT_SIZE, fontFace } from '@/configs/styling/fonts'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { usePalette, useThemeName } from '@/stores/theme'
import { useSheetParts } from './sheet-parts'
import { withLook } from './with-look'

export const InputFrame = withLook<ViewProps>(
	View,
	styled(TamaguiView, {
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: '$control',
		gap: '$sm',
		paddingLeft: '$md',
		borderRadius: '$md',
		borderWidth: SIZE.outline,
		borderColor: '$borderColor',
		backgroundColor: '$surface',
	}),
)

export interface InputProps extends Omit<TextInputProps, 'style'> {
	testID: string
	label: string
	invalid?: boolean
	/** With `multiline`: starts one line high, and grows with its text up to the usual height. */
	grows?: boolean
	leading?: ReactNode
	trailing?: ReactNode
	ref?: Ref<TextInput>
}

/** A bare text box. In a sheet it uses the sheet's own input, which lifts it over the keyboard. */
export function Input({
	label,
	invalid = false,
	grows = false,
	leading,
	trailing,
	onFocus,
	onBlur,
	...props
}: InputProps): ReactElement {
	const palette = usePalette()
	const theme = useThemeName()
	const [focused, setFocused] = useState(false)
	const { TextInput: Box } = useSheetParts()
	const tall = props.multiline && !grows
	const idleBorder = focused ? '$primary' : '$borderColor'
	return (
		<InputFrame borderColor={invalid ? '$danger' : idleBorder}>
			{leading}
			<Box
				aria-label={label}
				placeholderTextColor={palette.muted}
				selectionColor={palette.primary}
				keyboardAppearance={theme === 'light' ? 'light' : 'dark'}
				textAlignVertical={tall ? 'top' : 'center'}
				onFocus={(event) => {
					setFocused(true)
					onFocus?.(event)
				}}
				onBlur={(event) => {
					setFocused(false)
					onBlur?.(event)
				}}
				style={{
					...fontFace(400),
					flex: 1,
					minWidth: 0,
					minHeight: tall ? SIZE.textArea : SIZE.touch,
					maxHeight: grows ? SIZE.textArea : undefined,
					paddingVertical: grows ? SPACE.md : SPACE.sm,
					paddingLeft: 0,
					paddingRight: trailing ? 0 : SPACE.md,
					fontSize: FONT_SIZE.md,
					color: palette.color,
				}}
				{...props}
			/>
			{trailing}
		</InputFrame>
	)
}
