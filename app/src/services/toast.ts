import Toast from 'react-native-toast-message'
import { playHaptic } from './haptics'

const READING_MS = 4000
const DECIDING_MS = 8000

export type ToastKind = 'success' | 'error' | 'info'

export interface ToastAction {
	label: string
	onPress: () => void
}

export function showToast(kind: ToastKind, text: string, action?: ToastAction): void {
	if (kind !== 'info')
		playHaptic(kind === 'success' ? 'notificationSuccess' : 'notificationError')
	Toast.show({
		type: kind,
		text1: text,
		props: { action },
		visibilityTime: action ? DECIDING_MS : READING_MS,
	})
}

export function hideToast(): void {
	Toast.hide()
}
