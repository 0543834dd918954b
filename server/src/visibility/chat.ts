import type { message } from '@rhythm/core/contract/chat'
import { type SQL, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Db } from '#platform/database/db'
import { CARD_COLUMNS, type CardRow, toCard } from './cards'
import { maySeeStatus, type Privacy, type Relation } from './rules'
import { isSuspended } from './suspension'

export type ServedMessage = z.output<typeof message>
export type MessageRow = Omit<ServedMessage, 'senderId' | 'sender'> & CardRow

/** Selects a `MessageRow` from `messages` joined to its sender's `profiles`. */
export const MESSAGE_COLUMNS = sql`
	messages.id, messages.conversation_id as "conversationId", seq, text, sent_at as "sentAt",
	${CARD_COLUMNS}`

export function toMessage(row: MessageRow): ServedMessage {
	const { id, conversationId, seq, text, sentAt } = row
	return { id, conversationId, seq, senderId: row.playerId, sender: toCard(row), text, sentAt }
}

function unblocked(viewer: SQL, player: SQL): SQL {
	return sql`${player} not in (
		select blocked_id from blocks where blocker_id = ${viewer}
		union all select blocker_id from blocks where blocked_id = ${viewer})`
}

/** Across a block, or while suspended, a member looks like one who has left. */
export function memberShownTo(viewer: SQL, player: SQL): SQL {
	return sql`${unblocked(viewer, player)} and not ${isSuspended(player)}`
}

/** A condition on a row of `messages`, for a viewer who has its conversation open to them. */
export function messageShownTo(viewer: SQL): SQL {
	return sql`not messages.hidden and ${unblocked(viewer, sql`messages.sender_id`)}`
}

/** The viewer's rows of `conversation_members`. A direct chat is gone while its partner is. */
export function chatsOpenTo(viewer: SQL): SQL {
	return sql`(
		select * from conversation_members own where own.player_id = ${viewer}
		and (own.partner_id is null or ${memberShownTo(viewer, sql`own.partner_id`)}))`
}

/** Reading a message gives away that the reader is online. */
export function readSeqFor(reader: Privacy & { readSeq: number }, relation: Relation): number {
	return maySeeStatus(reader, relation) ? reader.readSeq : 0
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
