import { create } from 'zustand'

/** Two taps this close together are one intention. A tired thumb takes up to 600 ms. */
const SECOND_TAP_MS = 700

/** Where `SecondTapCover` lies, in points from the top of the window. */
export const useTapCover = create<{ y: number | null }>(() => ({ y: null }))

let lastTap: { y: number; at: number } | undefined
let uncover: ReturnType<typeof setTimeout> | undefined

/** A press by keyboard or screen reader has no place. */
export function noteTap(y: number | undefined): void {
	lastTap = y ? { y, at: Date.now() } : undefined
}

/**
 * Makes a second tap in the place of the last one land on nothing. Call it when that tap has
 * changed something, or has put a control that would do so under the finger.
 */
export function coverLastTap(): void {
	if (!lastTap) return
	const left = lastTap.at + SECOND_TAP_MS - Date.now()
	if (left <= 0) return
	useTapCover.setState({ y: lastTap.y })
	clearTimeout(uncover)
	uncover = setTimeout(() => useTapCover.setState({ y: null }), left)
}
