import { createContext, use } from 'react'
import { create } from 'zustand'

interface Screens {
	/** The route key of the screen that the player is looking at. */
	front: string | null
	/** The route key of every screen that is mounted, in any tab. */
	open: string[]
}

/** What the layers that do not navigate may know of navigation. `ScreenFrame` keeps it current. */
export const useScreens = create<Screens>(() => ({ front: null, open: [] }))

export const InViewContext = createContext(true)

/** False inside a screen that is covered or in another tab, and in a top tab that is not chosen. */
export function useIsInView(): boolean {
	return use(InViewContext)
}
