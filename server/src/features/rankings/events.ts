import { defineEvent } from '#platform/event-bus'

export const friendPassed = defineEvent<{ playerId: string; passerId: string }>('friend-passed')
