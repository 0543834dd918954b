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
import { chatsOpenTo, messageShownTo } from '#visibility/chat'
import { conversationChanged, messageRead, messageSent } from './events'
import { cannotMessage, requireChat, type Seat } from './membership'

const PAST_EVERY_SEQ = 2 ** 31 - 1

/**
 * For a locked sender, so that a resend, a block or a deletion waits its turn. If the message was
 * stored before, it is returned and not announced again.
 */
export async function storeMessage(
	tx: Tx,
	draft: Seat & { clientId: string; text: string },
	clock: Clock,
): Promise<ServedMessage | undefined> {
	const { playerId, conversationId, clientId, text } = draft
	const { earlierId, seq } = only(
		await tx.rows<{ earlierId: string | null; seq: number | null }>(sql`
			with earlier as (
				select id from messages
				where sender_id = ${playerId} and client_id = ${clientId}
					and conversation_id = ${conversationId}
			), turn as (
				update conversations set last_seq = last_seq + 1
				where id = ${conversationId} and not exists (select from earlier) and exists (
					select from ${chatsOpenTo(sql`${playerId}`)} mine
					where conversation_id = ${conversationId})
				returning last_seq
			)
			select (select id from earlier) as "earlierId", (select last_seq from turn) as seq`),
	)
	if (seq === null) {
		const earlier = earlierId && (await findVisibleMessage(tx, playerId, earlierId))
		if (!earlier) throw cannotMessage()
		return earlier
	}
	// The clock is read under the conversation's lock, so that times follow the order.
	const stored = await tx.rows<{ messageId: string }>(sql`
		insert into messages (conversation_id, seq, sender_id, client_id, text, sent_at)
		values (${conversationId}, ${seq}, ${playerId}, ${clientId}, ${text}, ${clock.now()})
		returning id as "messageId"`)
	tx.announce(messageSent(only(stored)))
	return undefined
}

export async function loadMessages(
	db: Db,
	seat: Seat,
	{ cursor, limit }: PageQuery,
): Promise<{ rows: ServedMessage[]; next: string | null }> {
	const before = decodeCursor(z.int32(), cursor) ?? PAST_EVERY_SEQ
	await requireChat(db, seat)
	const rows = await db.rows<MessageRow>(sql`
		select ${MESSAGE_COLUMNS} from (
			select * from messages
			where conversation_id = ${seat.conversationId} and seq < ${before}
				and ${messageShownTo(sql`${seat.playerId}`)}
			order by seq desc limit ${limit + 1}
		) messages join profiles on profiles.player_id = sender_id
		order by seq desc`)
	return toPage(rows.map(toMessage), limit, ({ seq }) => seq)
}

/** The mark only moves forward, whichever of the player's phones speaks last. */
export async function markRead(tx: Tx, seat: Seat, messageId: string): Promise<void> {
	const { playerId, conversationId } = seat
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
