import { useHeaderHeight } from '@react-navigation/elements'
import type { PropsWithChildren, ReactElement } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/configs/styling/tokens'
import { YStack } from './stacks'

/** Shrinks by the keyboard's height. Android draws edge to edge, so it needs this as iOS does. */
export function KeyboardSafe({ children }: PropsWithChildren): ReactElement {
	const headerHeight = useHeaderHeight()
	return (
		<KeyboardAvoidingView
			style={{ flex: 1 }}
			behavior='padding'
			keyboardVerticalOffset={headerHeight}
		>
			{children}
		</KeyboardAvoidingView>
	)
}

/** A padded, scrolling column for a form or a page of cards. It stays clear of the keyboard. */
export function FormScreen({
	children,
	testID,
}: PropsWithChildren<{ testID: string }>): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<KeyboardSafe>
			<ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={{ flexGrow: 1 }}>
				<YStack
					testID={testID}
					flexGrow={1}
					gap='$lg'
					padding='$lg'
					paddingBottom={SPACE.lg + insets.bottom}
				>
					{children}
				</YStack>
			</ScrollView>
		</KeyboardSafe>
	)
}
