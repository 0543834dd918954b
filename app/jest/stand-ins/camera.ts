import { Platform } from 'react-native'
import { showSystemScreen } from './app-state'

export const WORKING_CAMERA = {
	permission: 'authorized',
	allowsWhenAsked: true,
	present: true,
	asked: 0,
}

/** The phone's camera. A test sets it before opening Scan. */
export const camera = { ...WORKING_CAMERA }

interface Output {
	see?: (payload: string) => void
}

const BACK_CAMERA = { id: 'back', position: 'back' }
const running = new Set<{ outputs: Output[] }>()
const subscribe = () => ({ remove() {} })

export const isCameraOn = () => running.size > 0

/** Holds a QR code in front of the camera, for one frame. */
export function showCode(payload: string) {
	for (const { outputs } of running) for (const output of outputs) output.see?.(payload)
}

function createSession() {
	const session = {
		outputs: [] as Output[],
		async configure(connections: { outputs: { output: Output }[] }[]) {
			if (connections.length > 0 && camera.permission !== 'authorized')
				throw new Error('The camera was opened without permission.')
			session.outputs = connections.flatMap(({ outputs }) => outputs.map((o) => o.output))
			return connections.map(() => ({ dispose() {} }))
		},
		start: async () => void running.add(session),
		stop: async () => void running.delete(session),
		addOnErrorListener: subscribe,
		dispose() {},
	}
	return session
}

const CameraFactory = {
	get cameraPermissionStatus() {
		return camera.permission
	},
	async requestCameraPermission() {
		camera.asked++
		await showSystemScreen(() => {
			// On Android only a second refusal is for good.
			if (camera.allowsWhenAsked) camera.permission = 'authorized'
			else if (Platform.OS === 'ios' || camera.asked > 1) camera.permission = 'denied'
		})
		return camera.allowsWhenAsked
	},
	createDeviceFactory: async () => ({
		get cameraDevices() {
			return camera.present ? [BACK_CAMERA] : []
		},
		getDefaultCamera: () => (camera.present ? BACK_CAMERA : undefined),
		addOnCameraDevicesChangedListener: subscribe,
	}),
	createCameraSession: async () => createSession(),
	createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
	createPreviewOutput: () => ({}),
	createObjectOutput({ enabledObjectTypes }: { enabledObjectTypes: string[] }) {
		if (Platform.OS === 'android') throw new Error('Android has no object output.')
		let report: ((objects: object[]) => void) | undefined
		return {
			setOnObjectsScannedCallback: (callback: typeof report) => void (report = callback),
			see: (value: string) => enabledObjectTypes.includes('qr') && report?.([{ value }]),
		}
	},
}

const BarcodeScannerFactory = {
	createBarcodeScannerOutput: (options: {
		barcodeFormats: string[]
		onBarcodeScanned: (barcodes: object[]) => void
	}) => ({
		see: (rawValue: string) =>
			options.barcodeFormats.includes('qr-code') && options.onBarcodeScanned([{ rawValue }]),
	}),
}

/** The native objects that VisionCamera asks Nitro for. The barcode package is linked on Android only. */
export function createCameraObject(name: string) {
	if (name === 'CameraFactory') return CameraFactory
	if (name === 'FrameConverter') return {}
	if (name === 'BarcodeScannerFactory' && Platform.OS === 'android') return BarcodeScannerFactory
	throw new Error(`No native object is registered as ${name}.`)
}
