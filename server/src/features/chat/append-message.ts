import { excerptOf } from '@rhythm/core/rules/excerpt'
import { sql } from 'drizzle-orm'
import { notify } from '#notifications/notify'
import type { Clock } from '#platform/clock'
import { only, type Tx } from '#platform/database/db'
import type { messages } from '#schema/chat'
import { unblocked, welcomesMessages } from '#visibility/chat'
import { messageSent } from './events'

type NewMessage = Pick<
	typeof messages.$inferSelect,
	'conversationId' | 'senderId' | 'clientId' | 'kind' | 'text'
>

/** Puts a message at the end of its conversation, and withholds it from members across a block. */
export async function appendMessage(tx: Tx, message: NewMessage, clock: Clock): Promise<void> {
	const { conversationId, senderId, clientId, kind, text } = message
	const { seq } = only(
		await tx.rows<{ seq: number }>(sql`
			update conversations set last_seq = last_seq + 1 where id = ${conversationId}
			returning last_seq as seq`),
	)
	// The clock is read under the conversation's lock, so that times follow the order.
	const stored = await tx.rows<{ messageId: string; welcomingIds: string[] }>(sql`
		with counted as (
			update conversation_members set sent_count = sent_count + 1
			where conversation_id = ${conversationId} and player_id = ${senderId}
		), withheld as (
			insert into withheld_messages (player_id, conversation_id, seq)
			select player_id, conversation_id, ${seq} from conversation_members
			where conversation_id = ${conversationId}
				and not ${unblocked(sql`${senderId}`, sql`player_id`)}
		)
		insert into messages (conversation_id, seq, sender_id, client_id, kind, text, sent_at)
		values (${conversationId}, ${seq}, ${senderId}, ${clientId}, ${kind}, ${text}, ${clock.now()})
		returning id as "messageId", array(
			select member.player_id::text from conversation_members member
			where member.conversation_id = ${conversationId} and member.player_id <> ${senderId}
				and ${welcomesMessages(sql`member.player_id`, sql`${senderId}`, sql`member.conversation_id`)}
		) as "welcomingIds"`)
	const { messageId, welcomingIds } = only(stored)
	tx.announce(messageSent({ messageId }))
	if (kind !== 'text') return
	const alert = { kind: 'message' as const, senderId, conversationId, excerpt: excerptOf(text) }
	await notify(
		tx,
		welcomingIds.map((recipientId) => ({ ...alert, recipientId })),
		clock.now(),
	)
}
