import { accountJourney, settingsJourney, welcomeJourney } from './accounts'
import { gamesJourney, tournamentJourney } from './games'
import { authorJourney, moderatorJourney } from './packs'
import { chatJourney, friendsJourney } from './social'

export const JOURNEYS = [
	welcomeJourney,
	accountJourney,
	settingsJourney,
	gamesJourney,
	tournamentJourney,
	friendsJourney,
	chatJourney,
	authorJourney,
	moderatorJourney,
]

/** Marked `writes` so that they are off while offline. They only lead to a control that writes. */
export const OPENERS = [
	'action-report-${target.targetType}',
	'correct-chart',
	'edit-pack',
	'games-scan',
	'home-scan',
	'open-share-pack',
	'reject-pack',
	'report-pack',
	'scan-friend-code',
	'share-first-pack',
	'share-my-first-pack',
]
