import { titled } from '../options'
import { ConfirmScreen } from './confirm-screen'
import { ScanFriendScreen } from './scan-friend-screen'
import { ScanScreen } from './scan-screen'

export const scanScreens = {
	Scan: { screen: ScanScreen, options: titled('scan.title') },
	ScanFriend: { screen: ScanFriendScreen, options: titled('friendCode.scanTitle') },
	ConfirmSignIn: { screen: ConfirmScreen, options: titled('scan.confirm') },
}
