import type { ReactElement } from 'react'
import { create } from 'zustand'
import { SIZE } from '@/configs/styling/tokens'
import { YStack } from './stacks'

/** Two taps this close together are one intention. A tired thumb takes up to 600 ms. */
const SECOND_TAP_MS = 700

let lastTap: { y: number; at: number } | undefined
let uncover: ReturnType<typeof setTimeout> | undefined
const useCover = create<{ y: number | null }>(() => ({ y: null }))

/** `y` is measured from the top of the window. A press by keyboard or screen reader has none. */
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
	useCover.setState({ y: lastTap.y })
	clearTimeout(uncover)
	uncover = setTimeout(() => useCover.setState({ y: null }), left)
}

/** An invisible band that takes the second tap. Each window has one, as its last child. */
export function SecondTapCover(): ReactElement | null {
	const { y } = useCover()
	if (y === null) return null
	return (
		<YStack
			testID='second-tap-cover'
			collapsable={false}
			position='absolute'
			left={0}
			right={0}
			top={y - SIZE.control / 2}
			height='$control'
			zIndex='$raised'
		/>
	)
}
