import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useCameraDevice } from 'react-native-vision-camera'
import { CodeScanner, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner'
import type { ScannerProps } from './props'

const FORMATS: TargetBarcodeFormat[] = ['qr-code']

export function Scanner({ onRead, onError }: ScannerProps): ReactNode {
	// CodeScanner throws until the device is known.
	if (!useCameraDevice('back')) return null
	return (
		<CodeScanner
			isActive
			style={StyleSheet.absoluteFill}
			barcodeFormats={FORMATS}
			onBarcodeScanned={(barcodes) =>
				barcodes.forEach(({ rawValue }) => onRead(rawValue ?? ''))
			}
			onError={onError}
		/>
	)
}
