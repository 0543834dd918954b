export type CameraProblem = 'denied' | 'unavailable'

export interface QrCameraProps {
	/** Called for every frame that shows a QR code. */
	onRead: (payload: string) => void
	onProblem: (problem: CameraProblem) => void
}

export interface ScannerProps extends Pick<QrCameraProps, 'onRead'> {
	onError: () => void
}
