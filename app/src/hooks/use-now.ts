import { useSyncExternalStore } from 'react'

const TICK_MS = 15_000

function subscribe(onTick: () => void): () => void {
	const timer = setInterval(onTick, TICK_MS)
	return () => clearInterval(timer)
}

/** The time, rounded up to 15 seconds, so that something that just happened is never ahead. */
export function useNow(): number {
	return useSyncExternalStore(subscribe, () => Math.ceil(Date.now() / TICK_MS) * TICK_MS)
}
