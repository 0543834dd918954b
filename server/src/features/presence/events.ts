import { defineEvent } from '#platform/event-bus'
import type { StatusPrivacy } from '#visibility/rules'

/** The player came online (`arrived`), went offline, or stopped being at an arcade. */
export const presenceChanged = defineEvent<{ playerId: string; arrived: boolean }>(
	'presence-changed',
)

export const privacyChanged = defineEvent<{ playerId: string; was: StatusPrivacy }>(
	'privacy-changed',
)

/** The player's name or picture changed, or they were suspended or let back in. */
export const cardChanged = defineEvent<{ playerId: string }>('card-changed')

/** One process has claimed this alert; each one delivers it to the viewer's sockets. */
export const favouriteArrived = defineEvent<{ viewerId: string; playerId: string }>(
	'favourite-arrived',
)
