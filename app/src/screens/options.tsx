import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ParseKeys } from 'i18next'
import { HeaderButtons } from '@/components/Shell/header-buttons'
import { TabIcon, type TabIconName } from '@/components/Shell/tab-icon'
import { FONT_SIZE, fontFace } from '@/configs/styling/fonts'
import { i18n } from '@/locales'

export const HEADER: NativeStackNavigationOptions = {
	headerTitleStyle: { ...fontFace(700), fontSize: FONT_SIZE.lg },
	headerBackButtonDisplayMode: 'minimal',
	headerShadowVisible: false,
}

/** The `screenOptions` of each tab's stack. */
export const TAB_STACK: NativeStackNavigationOptions = {
	...HEADER,
	headerRight: () => <HeaderButtons />,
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
