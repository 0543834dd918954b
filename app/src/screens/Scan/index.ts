import { titled } from '../options'
import { ScanScreen } from './scan-screen'

export const scanScreens = {
	Scan: { screen: ScanScreen, options: titled('scan.title') },
}
