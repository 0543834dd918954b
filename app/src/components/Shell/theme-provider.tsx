import { TamaguiProvider } from '@tamagui/core'
import type { PropsWithChildren, ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { YStack } from '@/components/common'
import { tamaguiConfig } from '@/configs/styling/tamagui'
import { ThemeNameContext, useWantedTheme } from '@/stores/theme'

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
	const theme = useWantedTheme()
	return (
		<TamaguiProvider config={tamaguiConfig} defaultTheme={theme}>
			<StatusBar barStyle={theme === 'light' ? 'dark-content' : 'light-content'} />
			<YStack flex={1} backgroundColor='$background'>
				<ThemeNameContext value={theme}>{children}</ThemeNameContext>
			</YStack>
		</TamaguiProvider>
	)
}
