import { Platform } from 'react-native'

/** For every list and form: a drag closes the keyboard, and a tap on a control works at once. */
export const KEYBOARD_HABITS = {
	// react-native-web takes any scroll for a drag, even the one that brings a field into view.
	keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
	keyboardShouldPersistTaps: 'handled',
} as const
