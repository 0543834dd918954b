import { titled } from '../options'
import { MoveScreen } from './move-screen'
import { NameScreen } from './name-screen'
import { PasswordScreen } from './password-screen'
import { SettingsScreen } from './settings-screen'

export const settingsScreens = {
	Settings: { screen: SettingsScreen, options: titled('settings.title') },
	ChangeName: { screen: NameScreen, options: titled('settings.changeName') },
	ChangePlace: { screen: MoveScreen, options: titled('rankings.move.title') },
	ChangePassword: { screen: PasswordScreen, options: titled('settings.password') },
}
