import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'

/**
 * For a screen that follows a finger sideways itself. From iOS 26 a drag to the right anywhere goes
 * Back and cancels the touch, so this leaves Back to the screen's edge. A scroll view that scrolls
 * sideways needs none of this, since react-native-screens lets it win.
 */
export function useSidewaysDrag(): void {
	const navigation = useNavigation()
	useLayoutEffect(() => {
		navigation.setOptions({ fullScreenGestureEnabled: false })
	}, [navigation])
}
