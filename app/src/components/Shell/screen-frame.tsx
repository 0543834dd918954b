import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useHeaderHeight } from '@react-navigation/elements'
import { useIsFocused, useRoute } from '@react-navigation/native'
import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { KeyboardAvoidingView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { YStack } from '@/components/common'
import { ToastDock } from '@/components/common/toast-dock'
import { useForwardTabTaps } from '@/hooks/use-current-tab-tap'
import { InViewContext, useScreens } from '@/stores/screens'

/**
 * Wraps every screen. It tells the API layer when the screen is in view, keeps the screen clear of
 * the keyboard (Android draws edge to edge, so it needs that as iOS does), and holds the toast.
 */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
	const { key } = useRoute()
	const focused = useIsFocused()
	const headerHeight = useHeaderHeight()
	const insets = useSafeAreaInsets()
	const aboveTabBar = use(BottomTabBarHeightContext) !== undefined
	useForwardTabTaps()

	useEffect(() => {
		useScreens.setState(({ open }) => ({ open: [...open, key] }))
		return () =>
			useScreens.setState(({ open }) => ({ open: open.filter((other) => other !== key) }))
	}, [key])

	useEffect(() => {
		if (focused) useScreens.setState({ front: key })
	}, [focused, key])

	return (
		<KeyboardAvoidingView
			style={{ flex: 1 }}
			behavior='padding'
			keyboardVerticalOffset={headerHeight}
		>
			<YStack flex={1}>
				<InViewContext value={focused}>{children}</InViewContext>
			</YStack>
			{focused && <ToastDock bottomInset={aboveTabBar ? 0 : insets.bottom} />}
		</KeyboardAvoidingView>
	)
}
