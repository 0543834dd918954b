import { titled } from '../options'
import { BlockedScreen } from './blocked-screen'
import { NotificationsScreen } from './notifications-screen'
import { PrivacyScreen } from './privacy-screen'

export const privacyScreens = {
	Privacy: { screen: PrivacyScreen, options: titled('privacy.title') },
	BlockedPlayers: { screen: BlockedScreen, options: titled('privacy.blocked') },
	Notifications: { screen: NotificationsScreen, options: titled('alerts.title') },
}
