import { conversationChanged, messageRead, messageSent } from '#features/chat/events'
import {
	tellChanges,
	tellMessages,
	tellOfBlocks,
	tellOfPlayers,
	tellReads,
} from '#features/chat/tell-members'
import { blockChanged } from '#features/friends/events'
import { cardChanged } from '#features/presence/events'
import type { EventKind } from '#platform/event-bus'
import type { Platform } from '#platform/platform'

export function relayChatEvents(platform: Platform): void {
	const { bus } = platform

	// Events are relayed one batch at a time. Otherwise a message that was loaded just before a
	// moderator hid it could reach the app after the frame that removes it.
	let turn: Promise<unknown> = Promise.resolve()
	function relay<Event>(kind: EventKind<Event>, tell: (events: Event[]) => Promise<void>): void {
		bus.on(kind, (events) => {
			const told = turn.then(() => tell(events))
			turn = Promise.allSettled([told])
			return told
		})
	}
	relay(messageSent, (sent) =>
		tellMessages(
			platform,
			sent.map(({ messageId }) => messageId),
		),
	)
	relay(conversationChanged, (changes) => tellChanges(platform, changes))
	relay(blockChanged, (pairs) => tellOfBlocks(platform, pairs))
	bus.on(messageRead, (receipts) => tellReads(platform, receipts))
	bus.on(cardChanged, (changes) =>
		tellOfPlayers(
			platform,
			changes.map(({ playerId }) => playerId),
		),
	)
}
