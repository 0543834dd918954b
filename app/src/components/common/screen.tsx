import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/configs/styling/tokens'
import { KEYBOARD_HABITS } from './keyboard-habits'
import { YStack } from './stacks'

/** A padded, scrolling column for a form or a page of cards. */
export function FormScreen({
	children,
	testID,
}: PropsWithChildren<{ testID: string }>): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<ScrollView {...KEYBOARD_HABITS} contentContainerStyle={{ flexGrow: 1 }}>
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
	)
}
