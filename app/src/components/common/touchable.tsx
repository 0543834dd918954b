import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { OPACITY, PRESSED_SCALE } from '@/configs/styling/tokens'
import { playHaptic } from '@/services/haptics'
import { useConnectionStore } from '@/stores/connection'

const PRESSED: Record<'fade' | 'shrink', ViewStyle> = {
	fade: { opacity: OPACITY.pressed },
	shrink: { opacity: OPACITY.pressed, transform: [{ scale: PRESSED_SCALE }] },
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onLongPress'> {
	testID: string
	children: ReactNode
	style?: StyleProp<ViewStyle>
	feedback?: keyof typeof PRESSED
	/** For a control that writes to the server: disables it while that is unreachable. */
	writes?: boolean
	onLongPress?: () => void
}

/** What every control is pressed through. Without `aria-label`, its text is its label. */
export function Touchable({
	feedback = 'fade',
	writes = false,
	disabled,
	style,
	onLongPress,
	...props
}: TouchableProps): ReactElement {
	const cutOff = useConnectionStore(({ reachable }) => writes && !reachable)
	const off = Boolean(disabled) || cutOff

	function longPress(): void {
		playHaptic('impactMedium')
		onLongPress?.()
	}

	return (
		<Pressable
			role='button'
			{...props}
			disabled={off}
			onLongPress={onLongPress && longPress}
			style={({ pressed }) => [
				style,
				pressed && PRESSED[feedback],
				off && { opacity: OPACITY.disabled },
			]}
		/>
	)
}
