import { defineEvent } from '#platform/event-bus'

export const playRecorded = defineEvent<{ playerId: string; playId: string; chartId: string }>(
	'play-recorded',
)
