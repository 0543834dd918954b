import { defineEvent } from '#platform/event-bus'

export const messageSent = defineEvent<{ messageId: string }>('message-sent')

export interface ReadReceipt {
	conversationId: string
	playerId: string
	messageId: string
	seq: number
}

export const messageRead = defineEvent<ReadReceipt>('message-read')

export interface ChatChange {
	conversationId: string
	/** The one player to tell. Without it, every member is told. */
	viewerId?: string
}

export const conversationChanged = defineEvent<ChatChange>('conversation-changed')
