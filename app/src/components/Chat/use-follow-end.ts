import type { LegendListRef } from '@legendapp/list/react-native'
import { useEffect, useRef, useState, type RefObject } from 'react'
import { Keyboard, type NativeScrollEvent } from 'react-native'

const NEAR_END = 24

export interface FollowEnd {
	list: RefObject<LegendListRef | null>
	/** The list keeps its last row in view. */
	atEnd: boolean
	setAtEnd: (atEnd: boolean) => void
	onScroll: (event: { nativeEvent: NativeScrollEvent }) => void
	goToEnd: () => void
}

/** Only scrolling up leaves the end. A new row also moves the end away, and is then followed. */
export function useFollowEnd(): FollowEnd {
	const list = useRef<LegendListRef>(null)
	const lastOffset = useRef(0)
	const [atEnd, setAtEnd] = useState(true)

	useEffect(() => {
		if (!atEnd) return undefined
		const shown = Keyboard.addListener(
			'keyboardDidShow',
			() => void list.current?.scrollToEnd(),
		)
		return () => shown.remove()
	}, [atEnd])

	return {
		list,
		atEnd,
		setAtEnd,
		onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
			const distance = contentSize.height - layoutMeasurement.height - contentOffset.y
			if (distance <= NEAR_END) setAtEnd(true)
			else if (contentOffset.y < lastOffset.current) setAtEnd(false)
			lastOffset.current = contentOffset.y
		},
		goToEnd() {
			setAtEnd(true)
			void list.current?.scrollToEnd({ animated: false })
		},
	}
}
