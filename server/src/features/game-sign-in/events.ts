import { defineEvent } from '#platform/event-bus'

/** The player signed in to a game, or out of one. */
export const gamesChanged = defineEvent<{ playerId: string }>('games-changed')
