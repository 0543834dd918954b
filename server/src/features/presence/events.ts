import { defineEvent } from '#platform/event-bus'

/** The player came online (`arrived`), went offline, opened or left the app, or left an arcade. */
export const presenceChanged = defineEvent<{ playerId: string; arrived: boolean }>(
	'presence-changed',
)

/** A change of settings has changed the status that friends see. */
export const privacyChanged = defineEvent<{ playerId: string }>('privacy-changed')

/** The player's name or picture changed, or they were suspended or let back in. */
export const cardChanged = defineEvent<{ playerId: string }>('card-changed')

/** A socket on this process has the player's profile open. */
export const watchStarted = defineEvent<{ playerId: string }>('watch-started')
