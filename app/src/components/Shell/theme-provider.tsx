import type { PropsWithChildren, ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { YStack } from '@/components/common'
import { ThemeNameContext, useWantedTheme } from '@/stores/theme'

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
	const theme = useWantedTheme()
	return (
		<ThemeNameContext value={theme}>
			<StatusBar barStyle={theme === 'light' ? 'dark-content' : 'light-content'} />
			<YStack flex={1} backgroundColor='$background'>
				{children}
			</YStack>
		</ThemeNameContext>
	)
}
