import { useRef, useState } from 'react'
import type { GestureResponderEvent, ViewProps } from 'react-native'
import { useSidewaysDrag } from './use-sideways-drag'

interface Scrub {
	/** Points from the view's top or left edge, or null while no finger is down. */
	offset: number | null
	/** For a view whose children take no touches, so that offsets are its own. */
	handlers: ViewProps
}

/** Follows one finger along a view, also once it has slid off the view. */
export function useScrub(axis: 'X' | 'Y', onRelease?: (offset: number) => void): Scrub {
	const [offset, setOffset] = useState<number | null>(null)
	const origin = useRef(0)
	useSidewaysDrag()
	const offsetOf = ({ nativeEvent }: GestureResponderEvent): number =>
		nativeEvent[`page${axis}`] - origin.current

	return {
		offset,
		handlers: {
			onStartShouldSetResponder: () => true,
			onResponderTerminationRequest: () => false,
			onResponderGrant: ({ nativeEvent }) => {
				origin.current = nativeEvent[`page${axis}`] - nativeEvent[`location${axis}`]
				setOffset(nativeEvent[`location${axis}`])
			},
			onResponderMove: (event) => setOffset(offsetOf(event)),
			onResponderRelease: (event) => {
				setOffset(null)
				onRelease?.(offsetOf(event))
			},
			onResponderTerminate: () => setOffset(null),
		},
	}
}
