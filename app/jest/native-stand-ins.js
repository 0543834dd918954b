// React Native's preset replaces these whole. Their real code runs over the modules below.
jest.unmock('react-native/Libraries/AppState/AppState')
jest.unmock('react-native/Libraries/Linking/Linking')
jest.unmock('react-native/Libraries/Components/RefreshControl/RefreshControl')

process.env.SERVER_URL = process.env[`SERVER_URL_${require('react-native').Platform.OS}`]

const { nativeLinking } = require('./stand-ins/links')
const { nativeDocumentPicker, nativeImagePicker } = require('./stand-ins/pickers')
Object.assign(require('react-native').NativeModules, {
	AppState: require('./stand-ins/app-state').nativeAppState,
	ImagePicker: nativeImagePicker,
	IntentAndroid: nativeLinking,
	LinkingManager: nativeLinking,
	ReactNativeBlobUtil: require('./stand-ins/uploader').nativeUploader,
	RNCNetInfo: require('./stand-ins/network').nativeNetInfo,
	RNDocumentPicker: nativeDocumentPicker,
})
globalThis.NitroModulesProxy = {
	version: require('react-native-nitro-modules/package.json').version,
	createHybridObject: require('./stand-ins/camera').createCameraObject,
}

// These are replaced whole. Reanimated stays real: the sheet crashes on its mock.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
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
