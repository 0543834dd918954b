import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'
import { playHaptic } from './haptics'

const READING_MS = 4000
const DECIDING_MS = 8000

export type ToastKind = 'success' | 'error' | 'info'

export interface ToastAction {
	label: string
	onPress: () => void
}

export interface Toast {
	kind: ToastKind
	/** What the text is about, such as the action that failed. */
	title?: string
	text: string
	action?: ToastAction
}

/** One toast shows at a time, and a new one takes its place. */
export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

let expiry: ReturnType<typeof setTimeout> | undefined

export function showToast(
	kind: ToastKind,
	text: string,
	action?: ToastAction,
	title?: string,
): Toast {
	if (kind !== 'info')
		playHaptic(kind === 'success' ? 'notificationSuccess' : 'notificationError')
	AccessibilityInfo.announceForAccessibility(title ? `${title}\n${text}` : text)
	const toast = { kind, title, text, action }
	useToast.setState({ toast })
	clearTimeout(expiry)
	expiry = setTimeout(hideToast, action ? DECIDING_MS : READING_MS)
	return toast
}

export function hideToast(): void {
	clearTimeout(expiry)
	useToast.setState({ toast: null })
}

/** Hides this toast if it is still up, and leaves any later one alone. */
export function withdrawToast(toast: Toast | undefined): void {
	if (useToast.getState().toast === toast) hideToast()
}
