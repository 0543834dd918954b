import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import type { PropsWithChildren, ReactElement } from 'react'
import { Live } from '@/api/live'
import { AlertHost } from '@/components/Alerts/alert-host'
import { TargetWatchers } from '@/components/Climb/target-watchers'
import { ActionSheetHost } from '@/components/common/action-sheet'
import { ConfirmDialogHost } from '@/components/common/confirm-dialog'
import { ReportSheetHost } from '@/components/Reports/report-sheet'
import { useIsSignedIn } from '@/stores/session'

/** Inside the navigation container, so that sheets and live listeners can navigate. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
	const signedIn = useIsSignedIn()
	return (
		<BottomSheetModalProvider>
			{children}
			{signedIn && <Live />}
			{signedIn && <AlertHost />}
			{signedIn && <TargetWatchers />}
			<ActionSheetHost />
			<ReportSheetHost />
			<ConfirmDialogHost />
		</BottomSheetModalProvider>
	)
}
