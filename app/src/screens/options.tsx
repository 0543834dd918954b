import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ParseKeys } from 'i18next'
import type { ReactElement, ReactNode } from 'react'
import { HeaderButtons } from '@/components/Shell/header-buttons'
import { ScreenFrame } from '@/components/Shell/screen-frame'
import { TabIcon, type TabIconName } from '@/components/Shell/tab-icon'
import { FONT_SIZE, fontFace } from '@/configs/styling/fonts'
import { i18n } from '@/locales'

export const HEADER: NativeStackNavigationOptions = {
	headerTitleStyle: { ...fontFace(700), fontSize: FONT_SIZE.lg },
	headerBackButtonDisplayMode: 'minimal',
	headerShadowVisible: false,
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
	return <ScreenFrame>{children}</ScreenFrame>
}

/** What the stacks of all tabs have in common. */
export const TAB_STACK = {
	screenLayout,
	screenOptions: { ...HEADER, headerRight: (): ReactElement => <HeaderButtons /> },
}

/** A screen's `options`. A function, so that the title is read in the language of the moment. */
export function titled(
	title: ParseKeys,
	options?: NativeStackNavigationOptions,
): () => NativeStackNavigationOptions {
	return () => ({ title: i18n.t(title), ...options })
}

export function tabOptions(
	title: ParseKeys,
	icon: TabIconName,
	options: BottomTabNavigationOptions & { tabBarButtonTestID: string },
): () => BottomTabNavigationOptions {
	return () => ({
		title: i18n.t(title),
		tabBarAccessibilityLabel: i18n.t(title),
		tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} />,
		...options,
	})
}
