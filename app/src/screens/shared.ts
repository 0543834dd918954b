import { chatScreens } from './Chat'
import { arcadeScreens } from './Compete/arcade-screens'
import { leaderboardScreens } from './Leaderboard'
import { moderationScreens } from './Moderation'
import { packScreens } from './Pack'
import { privacyScreens } from './Privacy'
import { profileScreens } from './Profile'
import { ratingScreens } from './Rating'
import { sessionScreens } from './Results'
import { settingsScreens } from './Settings'

/** The screens that open inside whichever tab the player is in. Each topic adds one line. */
export const sharedScreens = {
	...arcadeScreens,
	...chatScreens,
	...leaderboardScreens,
	...moderationScreens,
	...packScreens,
	...privacyScreens,
	...profileScreens,
	...ratingScreens,
	...sessionScreens,
	...settingsScreens,
}
