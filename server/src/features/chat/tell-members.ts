import { sql } from 'drizzle-orm'
import { list } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import type { Platform } from '#platform/platform'
import { MESSAGE_COLUMNS, type MessageRow, toMessage } from '#queries/messages'
import { messageShownTo, readSeqFor } from '#visibility/chat'
import { relationOf, type ViewerAndPlayer } from '#visibility/relations'
import type { Privacy, Relation } from '#visibility/rules'
import type { ChatChange, ReadReceipt } from './events'

export async function tellMessages({ db, sockets }: Platform, ids: string[]): Promise<void> {
	const rows = await db.rows<MessageRow & { clientId: string; viewerIds: string[] }>(sql`
		select ${MESSAGE_COLUMNS}, client_id as "clientId", array(
			select member.player_id::text from conversation_members member
			where member.conversation_id = messages.conversation_id
				and ${messageShownTo(sql`member.player_id`)}
		) as "viewerIds"
		from messages join profiles on profiles.player_id = sender_id
		where messages.id = any(${idList(ids)}) and not hidden
		order by seq`)
	for (const row of rows) {
		const frame = { type: 'message.new' as const, message: toMessage(row) }
		const otherIds = row.viewerIds.filter((id) => id !== row.playerId)
		sockets.send(row.playerId, { ...frame, clientId: row.clientId })
		await sockets.broadcast(otherIds, frame)
	}
}

export async function tellReads({ db, sockets }: Platform, receipts: ReadReceipt[]): Promise<void> {
	const rows = await db.rows<
		Privacy & { index: number; viewerId: string; relation: Relation }
	>(sql`
		select (position - 1)::int as index, member.player_id as "viewerId",
			profile_visibility as "profileVisibility", online_visibility as "onlineVisibility",
			appear_offline as "appearOffline",
			${relationOf(sql`member.player_id`, sql`reader`)} as relation
		from unnest(
			${list(receipts.map(({ conversationId }) => conversationId))}::uuid[],
			${list(receipts.map(({ playerId }) => playerId))}::uuid[]
		) with ordinality as receipt (conversation_id, reader, position)
		join conversation_members member using (conversation_id)
		join profiles on profiles.player_id = reader
		order by position`)
	for (const row of rows) {
		const receipt = receipts[row.index]
		if (receipt && readSeqFor({ ...row, readSeq: receipt.seq }, row.relation) > 0) {
			sockets.send(row.viewerId, { type: 'message.read', ...receipt })
		}
	}
}

function tell({ sockets }: Platform, changes: ChatChange[]): void {
	for (const { viewerId, conversationId } of changes) {
		if (viewerId) sockets.send(viewerId, { type: 'conversation.changed', conversationId })
	}
}

export async function tellChanges(platform: Platform, changes: ChatChange[]): Promise<void> {
	const forAll = changes.flatMap((change) => (change.viewerId ? [] : change.conversationId))
	const members = await platform.db.rows<ChatChange>(sql`
		select conversation_id as "conversationId", player_id as "viewerId"
		from conversation_members where conversation_id = any(${idList(forAll)})`)
	tell(platform, [...changes, ...members])
}

/** Tells each viewer of their chats in which the player is a member, or has left messages behind. */
export async function tellOfBlocks(platform: Platform, pairs: ViewerAndPlayer[]): Promise<void> {
	const shared = await platform.db.rows<ChatChange>(sql`
		select conversation_id as "conversationId", viewer as "viewerId"
		from unnest(
			${list(pairs.map(({ viewerId }) => viewerId))}::uuid[],
			${list(pairs.map(({ playerId }) => playerId))}::uuid[]
		) as pair (viewer, player)
		join conversation_members mine on mine.player_id = viewer
		where conversation_id in (
			select conversation_id from conversation_members where player_id = player
			union select conversation_id from messages where sender_id = player)`)
	tell(platform, shared)
}

/** Their name, picture or standing changed, for everyone who shares a chat with them. */
export async function tellOfPlayers(platform: Platform, playerIds: string[]): Promise<void> {
	const shared = await platform.db.rows<ChatChange>(sql`
		select distinct conversation_id as "conversationId", viewer.player_id as "viewerId"
		from conversation_members theirs join conversation_members viewer using (conversation_id)
		where theirs.player_id = any(${idList(playerIds)})
			and ${relationOf(sql`viewer.player_id`, sql`theirs.player_id`)} in ('friend', 'stranger')`)
	tell(platform, shared)
}
