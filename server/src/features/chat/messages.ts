import { MAX_UNANSWERED } from '@rhythm/core/contract/chat'
import type { PageQuery } from '@rhythm/core/contract/fields'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Clock } from '#platform/clock'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, only, type Tx } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import {
	findVisibleMessage,
	MESSAGE_COLUMNS,
	type MessageRow,
	type ServedMessage,
	toMessage,
} from '#queries/messages'
import { chatsOpenTo, messageShownTo, welcomesMessages } from '#visibility/chat'
import { appendMessage } from './append-message'
import { conversationChanged, messageRead } from './events'
import { cannotMessage, requireChat, type Member } from './membership'

const PAST_EVERY_SEQ = 2 ** 31 - 1

/**
 * For a locked sender, so that a resend, a block or a deletion waits its turn. If the message was
 * stored before, it is returned and not announced again.
 */
export async function storeMessage(
	tx: Tx,
	draft: Member & { clientId: string; text: string },
	clock: Clock,
): Promise<ServedMessage | undefined> {
	const { playerId, conversationId, clientId, text } = draft
	const sender = sql`${playerId}`
	const { earlierId, mayWrite } = only(
		await tx.rows<{ earlierId: string | null; mayWrite: boolean }>(sql`
			select (
				select id from messages
				where sender_id = ${sender} and client_id = ${clientId}
					and conversation_id = ${conversationId}
			) as "earlierId", exists (
				select from ${chatsOpenTo(sender)} mine
				where conversation_id = ${conversationId} and (
					partner_id is null or sent_count < ${MAX_UNANSWERED}
					or ${welcomesMessages(sql`mine.partner_id`, sender, sql`mine.conversation_id`)})
			) as "mayWrite"`),
	)
	if (earlierId) {
		const earlier = await findVisibleMessage(tx, playerId, earlierId)
		if (!earlier) throw cannotMessage()
		return earlier
	}
	if (!mayWrite) throw cannotMessage()
	await appendMessage(
		tx,
		{ conversationId, senderId: playerId, clientId, kind: 'text', text },
		clock,
	)
	return undefined
}

export async function loadMessages(
	db: Db,
	member: Member,
	{ cursor, limit }: PageQuery,
): Promise<{ rows: ServedMessage[]; next: string | null }> {
	const before = decodeCursor(z.int32(), cursor) ?? PAST_EVERY_SEQ
	await requireChat(db, member)
	const rows = await db.rows<MessageRow>(sql`
		select ${MESSAGE_COLUMNS} from (
			select * from messages
			where conversation_id = ${member.conversationId} and seq < ${before}
				and ${messageShownTo(sql`${member.playerId}`)}
			order by seq desc limit ${limit + 1}
		) messages join profiles on profiles.player_id = sender_id
		order by seq desc`)
	return toPage(rows.map(toMessage), limit, ({ seq }) => seq)
}

/** The read position only moves forward, whichever of the player's phones speaks last. */
export async function markRead(tx: Tx, member: Member, messageId: string): Promise<void> {
	const { playerId, conversationId } = member
	const message = await findVisibleMessage(tx, playerId, messageId)
	if (message?.conversationId !== conversationId) throw notFound('message')
	const { seq } = message
	const moved = await tx.rows(sql`
		update conversation_members set read_seq = ${seq}
		where conversation_id = ${conversationId} and player_id = ${playerId} and read_seq < ${seq}
		returning 1`)
	if (moved.length > 0) tx.announce(messageRead({ conversationId, playerId, messageId, seq }))
}

/** Takes the message from everyone, its sender too. One that is hidden or gone already is no error. */
export async function hideMessage(tx: Tx, messageId: string): Promise<void> {
	const [hidden] = await tx.rows<{ conversationId: string }>(sql`
		update messages set hidden = true where id = ${messageId} and not hidden
		returning conversation_id as "conversationId"`)
	if (hidden) tx.announce(conversationChanged(hidden))
}
