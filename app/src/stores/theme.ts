import { createContext, use } from 'react'
import { Appearance } from 'react-native'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { PALETTES, type Palette, type ThemeName } from '@/configs/styling/palettes'
import { deviceStorage } from '@/services/storage'

export const THEME_CHOICES = ['system', 'light', 'dark', 'black'] as const
type ThemeChoice = (typeof THEME_CHOICES)[number]

interface ThemeState {
	choice: ThemeChoice
	system: ThemeName
}

function systemTheme(): ThemeName {
	return Appearance.getColorScheme() === 'light' ? 'light' : 'dark'
}

const useThemeStore = create<ThemeState>()(
	persist((): ThemeState => ({ choice: 'system', system: systemTheme() }), {
		name: 'theme',
		partialize: ({ choice }) => ({ choice }),
		storage: createJSONStorage(() => deviceStorage),
	}),
)

// One listener for the whole app: `useColorScheme` would add one for every icon and row.
Appearance.addChangeListener(() => useThemeStore.setState({ system: systemTheme() }))

function nameOf({ choice, system }: ThemeState): ThemeName {
	return choice === 'system' ? system : choice
}

export function useThemeChoice(): ThemeChoice {
	return useThemeStore((state) => state.choice)
}

export function chooseTheme(choice: ThemeChoice): void {
	useThemeStore.setState({ choice })
}

/** For the provider. A subscription for each text and icon would cost far more than the context. */
export function useWantedTheme(): ThemeName {
	return useThemeStore(nameOf)
}

export const ThemeNameContext = createContext<ThemeName>('dark')

export function useThemeName(): ThemeName {
	return use(ThemeNameContext)
}

/** Plain colours, for what Tamagui does not draw: icons, SVG and native controls. */
export function usePalette(): Palette {
	return PALETTES[useThemeName()]
}
