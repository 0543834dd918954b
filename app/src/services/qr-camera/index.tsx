import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { VisionCamera } from 'react-native-vision-camera'
import { useIsForeground } from '../foreground'
import type { CameraProblem, QrCameraProps } from './props'
import { Scanner } from './scanner'

/**
 * Asks for the camera once for each mount, then fills its parent with the picture. Keep it mounted in
 * the background: Android's permission dialog sends the app there, and a second refusal is for good.
 */
export function QrCamera({ onRead, onProblem }: QrCameraProps): ReactNode {
	const [allowed, setAllowed] = useState(false)
	const foreground = useIsForeground()

	const settle = useEffectEvent((problem: CameraProblem | null) =>
		problem ? onProblem(problem) : setAllowed(true),
	)
	useEffect(() => {
		findProblem().then(settle, () => settle('unavailable'))
	}, [])

	if (!allowed || !foreground) return null
	return <Scanner onRead={onRead} onError={() => onProblem('unavailable')} />
}

async function findProblem(): Promise<CameraProblem | null> {
	const devices = await VisionCamera.createDeviceFactory()
	if (!devices.getDefaultCamera('back')) return 'unavailable'
	if (VisionCamera.cameraPermissionStatus === 'not-determined')
		await VisionCamera.requestCameraPermission()
	return VisionCamera.cameraPermissionStatus === 'authorized' ? null : 'denied'
}
