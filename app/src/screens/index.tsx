import { createStaticNavigation, type StaticParamList } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkFollower } from '@/components/Scan/link-follower'
import { RootLayout } from '@/components/Shell/root-layout'
import { navigationTheme } from '@/configs/styling/navigation-theme'
import { useIsSignedIn, useIsSignedOut } from '@/stores/session'
import { useThemeName } from '@/stores/theme'
import { HEADER, screenLayout } from './options'
import { nowPlayingScreens } from './Results'
import { scanScreens } from './Scan'
import { Tabs, type TabScreenParams } from './Tabs'
import { welcomeScreens } from './Welcome'

const RootStack = createNativeStackNavigator({
	screenLayout,
	screenOptions: HEADER,
	layout: ({ children }) => <RootLayout>{children}</RootLayout>,
	groups: {
		SignedIn: {
			if: useIsSignedIn,
			screens: {
				Tabs: {
					screen: Tabs,
					layout: ({ children }) => <LinkFollower>{children}</LinkFollower>,
					options: { headerShown: false },
				},
				...nowPlayingScreens,
				...scanScreens,
			},
		},
		SignedOut: { if: useIsSignedOut, screens: welcomeScreens },
	},
})

type AllParams = StaticParamList<typeof RootStack> & TabScreenParams

declare global {
	namespace ReactNavigation {
		/** Flat, so that `useNavigation().navigate('Profile', …)` is typed from any tab. */
		interface RootParamList extends AllParams {}
	}
}

const Navigation = createStaticNavigation(RootStack)

export function AppNavigation(): ReactElement {
	const language = useTranslation().i18n.resolvedLanguage
	// Navigators read their screens' titles again when the theme changes, so it carries the language.
	const theme = { ...navigationTheme(useThemeName()), language }
	return <Navigation theme={theme} />
}
