import { View as TamaguiView } from '@tamagui/core'
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react'
import {
	Pressable,
	type GestureResponderEvent,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from 'react-native'
import { OPACITY, PRESSED_SCALE } from '@/configs/styling/tokens'
import { playHaptic } from '@/services/haptics'
import { useConnectionStore } from '@/stores/connection'
import { coverLastTap, noteTap } from '@/stores/second-tap'
import { withLook } from './with-look'

const PRESSED: Record<'fade' | 'shrink', ViewStyle> = {
	fade: { opacity: OPACITY.pressed },
	shrink: { opacity: OPACITY.pressed, transform: [{ scale: PRESSED_SCALE }] },
}

export interface TouchableProps extends Omit<
	PressableProps,
	'style' | 'children' | 'onPress' | 'onLongPress'
> {
	testID: string
	children: ReactNode
	style?: StyleProp<ViewStyle>
	feedback?: keyof typeof PRESSED
	/**
	 * For a control that writes to the server, or asks whether to. It is disabled while the server is
	 * unreachable. A double tap on it acts once, and one on something else cannot end on it.
	 */
	writes?: boolean
	onPress?: () => void
	onLongPress?: () => void
}

function Press({
	feedback = 'fade',
	writes = false,
	disabled,
	style,
	onPress,
	onLongPress,
	...props
}: TouchableProps): ReactElement {
	const cutOff = useConnectionStore(({ reachable }) => writes && !reachable)
	const off = Boolean(disabled) || cutOff

	useLayoutEffect(() => {
		if (writes) coverLastTap()
	}, [writes])

	function press(event?: GestureResponderEvent): void {
		noteTap(event?.nativeEvent.pageY)
		if (writes) coverLastTap()
		onPress?.()
	}

	function longPress(): void {
		playHaptic('impactMedium')
		onLongPress?.()
	}

	return (
		<Pressable
			role='button'
			{...props}
			disabled={off}
			onPress={press}
			onLongPress={onLongPress && longPress}
			style={({ pressed }) => [
				style,
				pressed && PRESSED[feedback],
				off && { opacity: OPACITY.disabled },
			]}
		/>
	)
}

/** What every control is pressed through. Without `aria-label`, its text is its label. */
export const Touchable = withLook(Press, TamaguiView)
