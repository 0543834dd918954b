import type { PropsWithChildren, ReactElement } from 'react'
import { Live } from '@/api/live'
import { AlertHost } from '@/components/Alerts/alert-host'
import { TargetWatchers } from '@/components/Climb/target-watchers'
import { ActionSheetHost } from '@/components/common/action-sheet'
import { ConfirmDialogHost } from '@/components/common/confirm-dialog'
import { SheetHost } from '@/components/common/sheet'
import { ReportSheetHost } from '@/components/Reports/report-sheet'
import { useIsSignedIn } from '@/stores/session'

/** Inside the navigation container, so that sheets and live listeners can navigate. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
	const signedIn = useIsSignedIn()
	return (
		<>
			{children}
			{signedIn && <Live />}
			{signedIn && <AlertHost />}
			{signedIn && <TargetWatchers />}
			<ActionSheetHost />
			<ReportSheetHost />
			<SheetHost />
			<ConfirmDialogHost />
		</>
	)
}
