import { DeviceEventEmitter } from 'react-native'

let state: object = { type: 'wifi', isConnected: true, isInternetReachable: true }

/** NetInfo's native module. */
export const nativeNetInfo = {
	configure() {},
	addListener() {},
	removeListeners() {},
	getCurrentState: () => Promise.resolve(state),
}

/** As Android does, the system gives its own verdict in `isInternetReachable`. */
export function changeNetwork(next: object) {
	state = next
	DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
}
