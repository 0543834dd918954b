import { defineEvent } from '#platform/event-bus'
import type { ViewerAndPlayer } from '#visibility/relations'

/** What the viewer's friend list holds about the player changed. */
export const friendshipChanged = defineEvent<ViewerAndPlayer>('friendship-changed')

export const friendshipStarted = defineEvent<ViewerAndPlayer>('friendship-started')

/** A block between the two, in either direction, began or ended. */
export const blockChanged = defineEvent<ViewerAndPlayer>('block-changed')

/** The list of those whom the player has blocked changed. */
export const blockListChanged = defineEvent<{ playerId: string }>('block-list-changed')
