import { defineEvent } from '#platform/event-bus'

/** The player signed in to a game, or out of one. */
export const gamesChanged = defineEvent<{ playerId: string }>('games-changed')

/** What friends would see of the player's game changed. `started`: the game has just come alive. */
export const playingChanged = defineEvent<{ playerId: string; started: boolean }>('playing-changed')
