import { View } from 'react-native'

const BACK_CAMERA = { id: 'back' }

export const WORKING_CAMERA = { permission: 'authorized', allowsWhenAsked: true, present: true }

/** The phone's camera. A test sets it before opening Scan. */
export const camera = { ...WORKING_CAMERA }

export const VisionCamera = {
	get cameraPermissionStatus() {
		return camera.permission
	},
	async requestCameraPermission() {
		camera.permission = camera.allowsWhenAsked ? 'authorized' : 'denied'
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
