import { useId, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react'
import { create } from 'zustand'
import { LazyBottomSheets } from './lazy-bottom-sheets'
import type { SheetProps, SheetsProps } from './sheet-parts'

export type { SheetProps }

/** Every mounted sheet that has been opened. */
const useSheets = create<SheetsProps['sheets']>(() => ({}))

function forget(id: string): void {
	useSheets.setState(({ [id]: _gone, ...others }) => others, true)
}

/** `SheetHost` draws it at the app's root, so it sees no context of the screen that opened it. */
export function Sheet(sheet: PropsWithChildren<SheetProps>): null {
	const id = useId()
	useLayoutEffect(() => {
		if (sheet.open || id in useSheets.getState()) useSheets.setState({ [id]: sheet })
	}, [id, sheet])
	useLayoutEffect(() => () => forget(id), [id])
	return null
}

export function SheetHost(): ReactElement {
	return <LazyBottomSheets sheets={useSheets()} />
}
