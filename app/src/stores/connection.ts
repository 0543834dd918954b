import { create } from 'zustand'
import { useSessionStore } from './session'

interface ConnectionState {
	reachable: boolean
	/** A signed-in launch has yet to ask for fresh copies of its saved answers. */
	launching: boolean
	/** Reads that have waited long enough to count the server as slow. */
	overdueReads: number
	/** When the list on screen was fetched, if there is one. */
	shownDataAt: number | null
}

export const useConnectionStore = create<ConnectionState>(() => ({
	reachable: true,
	launching: useSessionStore.getState().session !== null,
	overdueReads: 0,
	shownDataAt: null,
}))

/** False only when the server cannot be reached. A slow server still takes writes. */
export function useIsReachable(): boolean {
	return useConnectionStore((state) => state.reachable)
}

/** True when the server is slow or unreachable, so that what is on screen may be old. */
export function useIsOffline(): boolean {
	return useConnectionStore((state) => !state.reachable || state.overdueReads > 0)
}

export function countOverdueReads(change: 1 | -1): void {
	useConnectionStore.setState((state) => ({ overdueReads: state.overdueReads + change }))
}
