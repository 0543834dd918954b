import { defineEvent } from '#platform/event-bus'

export interface Narrowing {
	playerId: string
	/** The `AUDIENCE` that could see the player's status until now. */
	formerAudience: number
	/** Set when the cause is a block, which affects this viewer alone. */
	blockedId?: string
}

/** Fewer viewers may see the player's plays than before. */
export const audienceNarrowed = defineEvent<Narrowing>('audience-narrowed')

/** The player was suspended or deleted, so no feed may go on naming them. */
export const playerRemoved = defineEvent<{ playerId: string }>('player-removed')
