// Only what needs a phone is replaced. Reanimated stays real: the sheet crashes on its mock.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }))
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))
require('react-native').NativeModules.RNCNetInfo = require('./stand-ins/network').nativeNetInfo
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('react-native-vision-camera', () => require('./stand-ins/camera'))
jest.mock('react-native-vision-camera-barcode-scanner', () => require('./stand-ins/camera'))
jest.mock('@react-native-documents/picker', () => require('./stand-ins/pickers'))
jest.mock('react-native-image-picker', () => require('./stand-ins/pickers'))
jest.mock('react-native-blob-util', () => require('./stand-ins/uploader'))
jest.mock('react-native-pulsar', () => ({
	Presets: { System: new Proxy({}, { get: () => () => {} }) },
}))
jest.mock('react-native-turbo-image', () => require('react-native').Image)
// A sheet asks for its list's native view, and the test renderer makes none.
jest.mock('../../node_modules/@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
	findNodeHandle: () => 1,
}))
// Legend List keeps its rows untouchable until the phone has laid each one out.
jest.mock('@legendapp/list/react-native', () => ({ LegendList: require('react-native').FlatList }))

globalThis.WebSocket = class extends require('ws') {
	constructor(url) {
		super(url)
		// As on a phone, an error that nobody listens for is not thrown.
		this.on('error', () => undefined)
	}
}
// Node would build the objects outside Jest's sandbox, where they never equal a test's own.
Response.prototype.json = async function json() {
	return JSON.parse(await this.text())
}
