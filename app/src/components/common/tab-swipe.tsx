import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, Platform, type GestureResponderEvent } from 'react-native'
import { useSidewaysDrag } from '@/hooks/use-sideways-drag'
import { playHaptic } from '@/services/haptics'
import { YStack } from './stacks'

/** In points: how far a finger goes sideways before the list follows it, and before it lets go. */
const FOLLOWS_AFTER = 16
const CHANGES_AFTER = 64
const SETTLE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }

interface TabSwipeProps<Value> {
	/** In the order of the tabs. */
	values: readonly Value[]
	value: Value
	onChange: (value: Value) => void
}

/**
 * Swipes between top tabs that share one list, where `TabPages` would mount a list for each. The
 * list follows the finger, and slides back in with the next tab's rows.
 */
export function TabSwipe<Value>({
	values,
	value,
	onChange,
	children,
}: PropsWithChildren<TabSwipeProps<Value>>): ReactElement {
	const [shift] = useState(() => new Animated.Value(0))
	const start = useRef({ pageX: 0, pageY: 0 })
	useSidewaysDrag()

	const distanceOf = ({ nativeEvent }: GestureResponderEvent): number =>
		nativeEvent.pageX - start.current.pageX
	const tabAfter = (distance: number): Value | undefined =>
		values[values.indexOf(value) - Math.sign(distance)]
	const settle = (): void => Animated.timing(shift, SETTLE).start()

	function noteStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
		start.current = { pageX, pageY }
		return false
	}

	function isSwipe(event: GestureResponderEvent): boolean {
		const distance = distanceOf(event)
		const drift = Math.abs(event.nativeEvent.pageY - start.current.pageY)
		const sideways = Math.abs(distance) > Math.max(FOLLOWS_AFTER, 2 * drift)
		return sideways && tabAfter(distance) !== undefined
	}

	function release(event: GestureResponderEvent): void {
		const distance = distanceOf(event)
		const next = tabAfter(distance)
		if (next !== undefined && Math.abs(distance) > CHANGES_AFTER) {
			playHaptic('selection')
			onChange(next)
			shift.setValue(-distance)
		}
		settle()
	}

	return (
		<YStack
			flex={1}
			overflow='hidden'
			onStartShouldSetResponderCapture={noteStart}
			onMoveShouldSetResponderCapture={isSwipe}
			onResponderMove={(event) => shift.setValue(distanceOf(event))}
			onResponderRelease={release}
			onResponderTerminate={settle}
		>
			<Animated.View style={{ flex: 1, transform: [{ translateX: shift }] }}>
				{children}
			</Animated.View>
		</YStack>
	)
}
