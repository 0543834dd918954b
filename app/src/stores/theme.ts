import { useColorScheme } from 'react-native'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { PALETTES, type Palette, type ThemeName } from '@/configs/styling/palettes'
import { deviceStorage } from '@/services/storage'

export const THEME_CHOICES = ['system', 'light', 'dark', 'black'] as const
export type ThemeChoice = (typeof THEME_CHOICES)[number]

const useThemeStore = create<{ choice: ThemeChoice }>()(
	persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
		name: 'theme',
		storage: createJSONStorage(() => deviceStorage),
	}),
)

export function useThemeChoice(): ThemeChoice {
	return useThemeStore((state) => state.choice)
}

export function chooseTheme(choice: ThemeChoice): void {
	useThemeStore.setState({ choice })
}

export function useThemeName(): ThemeName {
	const choice = useThemeChoice()
	const system = useColorScheme() === 'light' ? 'light' : 'dark'
	return choice === 'system' ? system : choice
}

/** Plain colours, for what Tamagui does not draw: icons, SVG and native controls. */
export function usePalette(): Palette {
	return PALETTES[useThemeName()]
}
