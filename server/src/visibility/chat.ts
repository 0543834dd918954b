import { type SQL, sql } from 'drizzle-orm'
import { maySeeStatus, type Privacy, type Relation } from './rules'
import { isSuspended } from './suspension'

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
