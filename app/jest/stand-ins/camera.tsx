import { Platform, View } from 'react-native'
import { setAppState } from './app-state'

const BACK_CAMERA = { id: 'back' }

export const WORKING_CAMERA = {
	permission: 'authorized',
	allowsWhenAsked: true,
	present: true,
	asked: 0,
}

/** The phone's camera. A test sets it before opening Scan. */
export const camera = { ...WORKING_CAMERA }

export const VisionCamera = {
	get cameraPermissionStatus() {
		return camera.permission
	},
	async requestCameraPermission() {
		camera.asked++
		// Android's dialog sends the app to the background, and only a second refusal is for good.
		const isAndroid = Platform.OS === 'android'
		if (isAndroid) setAppState('background')
		await new Promise((resolve) => setTimeout(resolve, 50))
		if (camera.allowsWhenAsked) camera.permission = 'authorized'
		else if (!isAndroid || camera.asked > 1) camera.permission = 'denied'
		if (isAndroid) setAppState('active')
		await new Promise((resolve) => setTimeout(resolve, 50))
		return camera.allowsWhenAsked
	},
	async createDeviceFactory() {
		return { getDefaultCamera: useCameraDevice }
	},
}

export function useCameraDevice() {
	return camera.present ? BACK_CAMERA : undefined
}

export const isScannedCode = (object: object) => 'value' in object
export const useObjectOutput = (output: object) => output

export function Camera({ outputs: [output], ...props }: { outputs: object[] }) {
	return <View testID='native-scanner' {...props} {...output} />
}

export function CodeScanner(props: object) {
	if (!useCameraDevice()) throw new Error('The real scanner throws without a back camera too.')
	return <View testID='native-scanner' {...props} />
}
