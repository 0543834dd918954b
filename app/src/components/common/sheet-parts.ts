import { createContext, use, type PropsWithChildren } from 'react'
import { FlatList, ScrollView, TextInput } from 'react-native'

export interface SheetProps {
	open: boolean
	/** Called when the player closes it: by the button, the backdrop, a swipe or Android's Back. */
	onClose: () => void
	title: string
	subtitle?: string
	/** Nearly the whole screen, for content that scrolls by itself, with `useSheetParts`. */
	tall?: boolean
	testID: string
}

export interface SheetsProps {
	sheets: Record<string, PropsWithChildren<SheetProps>>
}

const PLAIN = { FlatList, ScrollView, TextInput }
export type SheetParts = typeof PLAIN

export const SheetPartsContext = createContext(PLAIN)

/** In a sheet, the versions that move with it and lift it over the keyboard. Elsewhere the plain ones. */
export function useSheetParts(): SheetParts {
	return use(SheetPartsContext)
}
