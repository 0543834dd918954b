import { useEffect, useState, type ComponentType, type ReactElement } from 'react'
import type { SheetsProps } from './sheet-parts'

const AFTER_LAUNCH_MS = 1000

/**
 * Sheets bring the gesture and animation libraries, a sixth of the app's code. They are loaded
 * once the first screen is up, or as soon as a sheet opens.
 */
export function LazyBottomSheets({ sheets }: SheetsProps): ReactElement | null {
	const [loaded, setLoaded] = useState<{ BottomSheets: ComponentType<SheetsProps> }>()
	const wanted = Object.keys(sheets).length > 0
	useEffect(() => {
		const timer = setTimeout(() => void load().then(setLoaded), wanted ? 0 : AFTER_LAUNCH_MS)
		return () => clearTimeout(timer)
	}, [wanted])
	return loaded ? <loaded.BottomSheets sheets={sheets} /> : null
}

function load(): Promise<{ BottomSheets: ComponentType<SheetsProps> }> {
	return import('./bottom-sheets')
}
