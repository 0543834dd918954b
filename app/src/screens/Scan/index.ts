import { titled } from '../options'
import { ConfirmScreen } from './confirm-screen'
import { ScanScreen } from './scan-screen'

export const scanScreens = {
	Scan: { screen: ScanScreen, options: titled('scan.title') },
	ConfirmSignIn: { screen: ConfirmScreen, options: titled('scan.confirm') },
}
