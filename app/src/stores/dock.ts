import { create } from 'zustand'
import { onSessionEnd } from './session'

const RESULT_SHOWN_MS = 6000

interface DockState {
	/** How many screens in view have a row of their own to dock. It is two only between screens. */
	ownRows: number
	/** Which of the two the player wants when both want the place. */
	chosen: 'game' | 'ownRow'
	/** True for a few seconds after a play, when its result has the place whatever was chosen. */
	resultIsNew: boolean
}

const useDock = create<DockState>(() => ({ ownRows: 0, chosen: 'ownRow', resultIsNew: false }))
let resultTimer: ReturnType<typeof setTimeout> | undefined

onSessionEnd(() => chooseDock('ownRow'))

export function chooseDock(chosen: DockState['chosen']): void {
	clearTimeout(resultTimer)
	useDock.setState({ chosen, resultIsNew: false })
}

export function showNewResult(): void {
	clearTimeout(resultTimer)
	useDock.setState({ resultIsNew: true })
	resultTimer = setTimeout(() => useDock.setState({ resultIsNew: false }), RESULT_SHOWN_MS)
}

/** Says that the screen in view has a row to dock. Call what it returns when that ends. */
export function offerOwnRow(): () => void {
	useDock.setState(({ ownRows }) => ({ ownRows: ownRows + 1 }))
	return () => useDock.setState(({ ownRows }) => ({ ownRows: ownRows - 1 }))
}

export function useHasOwnRow(): boolean {
	return useDock(({ ownRows }) => ownRows > 0)
}

/** Whether the game has the place when a screen's own row wants it too. */
export function useIsGameInFront(): boolean {
	return useDock(({ chosen, resultIsNew }) => chosen === 'game' || resultIsNew)
}
