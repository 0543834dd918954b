import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { useIsForeground } from '../foreground'
import type { QrCameraProps } from './props'

const FRAME_GAP_MS = 150
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const

export function QrCamera({ onRead, onProblem }: QrCameraProps): ReactNode {
	const video = useRef<HTMLVideoElement>(null)
	const foreground = useIsForeground()
	const read = useEffectEvent(onRead)
	const report = useEffectEvent(onProblem)

	useEffect(() => {
		if (!video.current || !foreground) return
		const unmounted = new AbortController()
		watch(video.current, unmounted.signal, read).catch((error: Error) => {
			if (!unmounted.signal.aborted)
				report(error.name === 'NotAllowedError' ? 'denied' : 'unavailable')
		})
		return () => unmounted.abort()
	}, [foreground])

	return <video ref={video} style={FILL} muted playsInline aria-hidden />
}

async function watch(
	video: HTMLVideoElement,
	signal: AbortSignal,
	onRead: QrCameraProps['onRead'],
): Promise<void> {
	const stream = await navigator.mediaDevices.getUserMedia({
		video: { facingMode: 'environment' },
	})
	try {
		video.srcObject = stream
		const [{ detector }] = await Promise.all([import('./detector.web'), video.play()])
		while (!signal.aborted) {
			const barcodes = await detector.detect(video)
			if (!signal.aborted) barcodes.forEach(({ rawValue }) => onRead(rawValue))
			await new Promise((resolve) => setTimeout(resolve, FRAME_GAP_MS))
		}
	} finally {
		stream.getTracks().forEach((track) => track.stop())
	}
}
