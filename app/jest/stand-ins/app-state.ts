import { DeviceEventEmitter, Platform } from 'react-native'

let current = 'active'

/** AppState's native module. */
export const nativeAppState = {
	getConstants: () => ({ initialAppState: current }),
	getCurrentAppState: (answer: (state: object) => void) => answer({ app_state: current }),
	addListener() {},
	removeListeners() {},
}

/** Sends the app to the background, or brings it back. */
export function setAppState(state: 'active' | 'inactive' | 'background') {
	if (state === current) return
	current = state
	DeviceEventEmitter.emit('appStateDidChange', { app_state: state })
}

const pause = () => new Promise((resolve) => setTimeout(resolve, 50))

/** A system dialog or picker sends an Android app to the background, and an iPhone's only aside. */
export async function showSystemScreen(whileShown = () => {}) {
	setAppState(Platform.OS === 'android' ? 'background' : 'inactive')
	await pause()
	whileShown()
	setAppState('active')
	await pause()
}
