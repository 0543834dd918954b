import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useCameraDevice, VisionCamera } from 'react-native-vision-camera'
import { CodeScanner, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner'
import type { CameraProblem, QrCameraProps } from './props'

const FORMATS: TargetBarcodeFormat[] = ['qr-code']

/** Asks for the camera, then fills its parent with the picture for as long as it is mounted. */
export function QrCamera({ onRead, onProblem }: QrCameraProps): ReactNode {
	const [allowed, setAllowed] = useState(false)
	const device = useCameraDevice('back')

	const settle = useEffectEvent((problem: CameraProblem | null) =>
		problem ? onProblem(problem) : setAllowed(true),
	)
	useEffect(() => {
		findProblem().then(settle, () => settle('unavailable'))
	}, [])

	// CodeScanner throws until the device is known.
	if (!allowed || !device) return null
	return (
		<CodeScanner
			isActive
			style={StyleSheet.absoluteFill}
			barcodeFormats={FORMATS}
			onBarcodeScanned={(barcodes) =>
				barcodes.forEach(({ rawValue }) => onRead(rawValue ?? ''))
			}
			onError={() => onProblem('unavailable')}
		/>
	)
}

async function findProblem(): Promise<CameraProblem | null> {
	const devices = await VisionCamera.createDeviceFactory()
	if (!devices.getDefaultCamera('back')) return 'unavailable'
	if (VisionCamera.cameraPermissionStatus === 'not-determined')
		await VisionCamera.requestCameraPermission()
	return VisionCamera.cameraPermissionStatus === 'authorized' ? null : 'denied'
}
