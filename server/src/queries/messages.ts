import type { message } from '@rhythm/core/contract/chat'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Db } from '#platform/database/db'
import { chatsOpenTo, messageShownTo } from '#visibility/chat'
import { CARD_COLUMNS, type CardRow, toCard } from './cards'

export type ServedMessage = z.output<typeof message>
export type MessageRow = Omit<ServedMessage, 'senderId' | 'sender'> & CardRow

/** Selects a `MessageRow` from `messages` joined to its sender's `profiles`. */
export const MESSAGE_COLUMNS = sql`
	messages.id, messages.conversation_id as "conversationId", seq, kind, text, sent_at as "sentAt",
	${CARD_COLUMNS}`

export function toMessage(row: MessageRow): ServedMessage {
	const { id, conversationId, seq, kind, text, sentAt } = row
	const sender = toCard(row)
	return { id, conversationId, seq, senderId: sender.id, sender, kind, text, sentAt }
}

export async function findVisibleMessage(
	db: Db,
	viewerId: string,
	messageId: string,
): Promise<ServedMessage | undefined> {
	const viewer = sql`${viewerId}`
	const [row] = await db.rows<MessageRow>(sql`
		select ${MESSAGE_COLUMNS}
		from messages join profiles on profiles.player_id = sender_id
			join ${chatsOpenTo(viewer)} mine using (conversation_id)
		where messages.id = ${messageId} and ${messageShownTo(viewer)}`)
	return row && toMessage(row)
}
