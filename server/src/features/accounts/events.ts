import { defineEvent } from '#platform/event-bus'

export const sessionsEnded = defineEvent<{ playerId: string }>('sessions-ended')

/** The player's name, picture, place, privacy, role or alerts changed. */
export const accountChanged = defineEvent<{ playerId: string }>('account-changed')
