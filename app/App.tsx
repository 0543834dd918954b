import type { ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ServerDataProvider } from '@/api/server-data-provider'
import { SecondTapCover } from '@/components/common/second-tap-cover'
import { CrashNotice } from '@/components/Shell/crash-notice'
import { GestureRoot } from '@/components/Shell/gesture-root'
import { ThemeProvider } from '@/components/Shell/theme-provider'
import '@/locales'
import { AppNavigation } from '@/screens'
import { reportCrash } from '@/services/crash-reports'

export function App(): ReactElement {
	return (
		<GestureRoot>
			<SafeAreaProvider>
				<ThemeProvider>
					<ErrorBoundary
						FallbackComponent={CrashNotice}
						onError={(error) => reportCrash(error)}
					>
						<ServerDataProvider>
							<AppNavigation />
						</ServerDataProvider>
					</ErrorBoundary>
					<SecondTapCover />
				</ThemeProvider>
			</SafeAreaProvider>
		</GestureRoot>
	)
}
