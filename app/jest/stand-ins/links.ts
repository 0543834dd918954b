import { DeviceEventEmitter } from 'react-native'

/** The link that started the app, and all that the app has asked the system to open. */
export const links = { initial: null as string | null, opened: [] as string[] }

/** Linking's native module, on either phone. */
export const nativeLinking = {
	getInitialURL: async () => links.initial,
	openURL: async (url: string) => void links.opened.push(url),
	openSettings: async () => void links.opened.push('settings'),
	addListener() {},
	removeListeners() {},
}

/** The player taps a link while the app is running. */
export function followLink(url: string) {
	DeviceEventEmitter.emit('url', { url })
}
