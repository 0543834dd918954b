import { titled } from '../options'
import { DeleteAccountScreen } from './delete-account-screen'
import { EmailScreen } from './email-screen'
import { GamesScreen } from './games-screen'
import { MoveScreen } from './move-screen'
import { NameScreen } from './name-screen'
import { PasswordScreen } from './password-screen'
import { RulesScreen } from './rules-screen'
import { SettingsScreen } from './settings-screen'

/** It also opens before sign-in. */
export const rulesScreens = {
	CommunityRules: { screen: RulesScreen, options: titled('settings.rules.title') },
}

export const settingsScreens = {
	...rulesScreens,
	Settings: { screen: SettingsScreen, options: titled('settings.title') },
	ChangeName: { screen: NameScreen, options: titled('settings.changeName') },
	ChangePlace: { screen: MoveScreen, options: titled('rankings.move.title') },
	ChangeEmail: { screen: EmailScreen, options: titled('settings.changeEmail') },
	ChangePassword: { screen: PasswordScreen, options: titled('settings.password') },
	Games: { screen: GamesScreen, options: titled('settings.games') },
	DeleteAccount: { screen: DeleteAccountScreen, options: titled('settings.deletion.title') },
}
