import { useEffect, useState } from 'react'

/** False from a change of `key` until a frame has shown it: for work that the frame can do without. */
export function useDrawn(key: string): boolean {
	const [drawn, setDrawn] = useState(key)
	useEffect(() => {
		let afterFrame: ReturnType<typeof setTimeout> | undefined
		const frame = requestAnimationFrame(() => {
			afterFrame = setTimeout(() => setDrawn(key))
		})
		return () => {
			cancelAnimationFrame(frame)
			clearTimeout(afterFrame)
		}
	}, [key])
	return drawn === key
}
