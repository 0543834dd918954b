import { useIsFocused } from '@react-navigation/native'

const POLL_MS = 30_000

/** Query options for data that no socket frame announces: fresh on opening, and while in view. */
export function usePolling(): { staleTime: number; refetchInterval: number | false } {
	return { staleTime: 0, refetchInterval: useIsFocused() && POLL_MS }
}
