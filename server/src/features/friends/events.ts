import { defineEvent } from '#platform/event-bus'
import type { Sighting } from '#visibility/ties'

/** What the viewer's friend list holds about the player changed. */
export const tieChanged = defineEvent<Sighting>('tie-changed')

export const friendshipStarted = defineEvent<Sighting>('friendship-started')

/** The player asked the viewer, who wants to hear of requests. */
export const requestReceived = defineEvent<Sighting>('request-received')

/** A block between the two, in either direction, began or ended. */
export const blockChanged = defineEvent<Sighting>('block-changed')

/** The list of those whom the player has blocked changed. */
export const blocksChanged = defineEvent<{ playerId: string }>('blocks-changed')
