import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
	Camera,
	isScannedCode,
	type ScannedObjectType,
	useObjectOutput,
} from 'react-native-vision-camera'
import type { ScannerProps } from './props'

const TYPES: ScannedObjectType[] = ['qr']

/** iOS reads QR codes itself. This output does not exist on Android, which has its own scanner. */
export function Scanner({ onRead, onError }: ScannerProps): ReactElement {
	const output = useObjectOutput({
		types: TYPES,
		onObjectsScanned: (objects) =>
			objects.filter(isScannedCode).forEach(({ value }) => onRead(value ?? '')),
	})
	return (
		<Camera
			isActive
			device='back'
			outputs={[output]}
			style={StyleSheet.absoluteFill}
			onError={onError}
		/>
	)
}
