import { useState } from 'react'
import type { ScrollViewProps } from 'react-native'

interface HeldRows<Rows> {
	shown: Rows
	touchHandlers: Pick<ScrollViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>
	/** A phone cancels the touch when it becomes a scroll, so the drag holds the rows from there. */
	dragHandlers: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>
}

/** Keeps the rows as they were while a finger is on them, so that a tap hits whom it aimed at. */
export function useHeldRows<Rows>(latest: Rows, windowKey: string): HeldRows<Rows> {
	const [held, setHeld] = useState<{ rows: Rows; windowKey: string } | null>(null)
	const shown = held?.windowKey === windowKey ? (held.rows ?? latest) : latest
	const hold = (): void => setHeld({ rows: shown, windowKey })
	const release = (): void => setHeld(null)
	return {
		shown,
		touchHandlers: { onTouchStart: hold, onTouchEnd: release, onTouchCancel: release },
		dragHandlers: { onScrollBeginDrag: hold, onScrollEndDrag: release },
	}
}
