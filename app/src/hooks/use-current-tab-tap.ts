import { useScrollToTop } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useIsInView } from '@/stores/screens'

const listsInView = new Set<() => void>()
const ALL_LISTS = { current: { scrollToTop: () => listsInView.forEach((scroll) => scroll()) } }

/** For the screen's frame. A list cannot listen itself, since one in a sheet has no route. */
export function useForwardTabTaps(): void {
	useScrollToTop(ALL_LISTS)
}

/** Runs when the player taps the tab that they are already on. `QueryList` does it already. */
export function useOnCurrentTabTap(scrollToTop: () => void): void {
	const inView = useIsInView()
	const onTap = useEffectEvent(scrollToTop)
	useEffect(() => {
		if (!inView) return undefined
		const listener = (): void => onTap()
		listsInView.add(listener)
		return () => void listsInView.delete(listener)
	}, [inView])
}
