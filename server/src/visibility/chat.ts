import { type SQL, sql } from 'drizzle-orm'
import { relationOf } from './relations'
import { maySeeStatus, type Privacy, type Relation } from './rules'
import { isSuspended } from './suspension'

/** Neither has blocked the other. */
export function unblocked(viewer: SQL, player: SQL): SQL {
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
	return sql`not messages.hidden and ${unblocked(viewer, sql`messages.sender_id`)}
		and not exists (
			select from withheld_messages withheld
			where withheld.player_id = ${viewer}
				and withheld.conversation_id = messages.conversation_id and withheld.seq = messages.seq)`
}

/** The viewer's rows of `conversation_members`. A direct chat is gone while its partner is. */
export function chatsOpenTo(viewer: SQL): SQL {
	return sql`(
		select * from conversation_members own where own.player_id = ${viewer}
		and (own.partner_id is null or ${memberShownTo(viewer, sql`own.partner_id`)}))`
}

/**
 * Whether a reader is a friend of the sender, or has written in the conversation. Until then the
 * sender's messages raise no alert, and a direct chat takes only a few.
 */
export function welcomesMessages(reader: SQL, sender: SQL, conversation: SQL): SQL {
	return sql`(exists (
		select from conversation_members reader
		where reader.conversation_id = ${conversation} and reader.player_id = ${reader}
			and reader.sent_count > 0
	) or ${relationOf(reader, sender)} = 'friend')`
}

/** Reading a message gives away that the reader is online. */
export function readSeqFor(reader: Privacy & { readSeq: number }, relation: Relation): number {
	return maySeeStatus(reader, relation) ? reader.readSeq : 0
}
