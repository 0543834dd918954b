import {
	type Conversation,
	type listConversations,
	MAX_UNREAD,
	NAMED_MEMBERS,
} from '@rhythm/core/contract/chat'
import { id, instant, type PageQuery } from '@rhythm/core/contract/fields'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import { type Db, only } from '#platform/database/db'
import { type CardRow, toCard } from '#queries/cards'
import { MESSAGE_COLUMNS, type MessageRow, toMessage } from '#queries/messages'
import { loadViewedPlayers } from '#queries/viewed-players'
import { chatsOpenTo, memberShownTo, messageShownTo, readSeqFor } from '#visibility/chat'
import { requireChat, type Member } from './membership'

const position = z.tuple([instant, id])

interface ChatRow {
	chatId: string
	isGroup: boolean
	activeAt: Date
	unread: number
	named: CardRow[]
	otherCount: number
}

/** For a query in which `mine` is the viewer's membership. */
function unreadMessages(viewer: SQL): SQL {
	return sql`
		select from messages
		where messages.conversation_id = mine.conversation_id and seq > mine.read_seq
			and sender_id <> ${viewer} and kind = 'text' and ${messageShownTo(viewer)}
		order by seq limit ${MAX_UNREAD}`
}

function otherMembers(viewer: SQL, conversation: SQL): SQL {
	return sql`
		select player_id, read_seq, display_name, avatar_key, name_key
		from conversation_members other join profiles using (player_id)
		where other.conversation_id = ${conversation} and player_id <> ${viewer}
			and ${memberShownTo(viewer, sql`other.player_id`)}
		order by name_key`
}

/** Chats are ordered by the last message that this viewer sees, so the order reveals no other. */
export async function loadConversations(
	db: Db,
	viewerId: string,
	{ cursor, limit }: PageQuery,
): Promise<ServedAnswer<typeof listConversations>> {
	const viewer = sql`${viewerId}`
	const [time, chatId] = decodeCursor(position, cursor) ?? []
	const found = await db.rows<ChatRow & (MessageRow | { id: null })>(sql`
		with mine as materialized (
			select * from (
				select mine.*, latest.seq as latest_seq, coalesce(latest.sent_at, (
					select created_at from conversations
					where conversations.id = mine.conversation_id and partner_id is null
				)) as active_at
				from ${chatsOpenTo(viewer)} mine left join lateral (
					select seq, sent_at from messages
					where messages.conversation_id = mine.conversation_id and ${messageShownTo(viewer)}
					order by seq desc limit 1
				) latest on true
				offset 0
			) dated
			where ${cursor ? sql`(active_at, conversation_id) < (${time}, ${chatId})` : sql`active_at is not null`}
			order by active_at desc, conversation_id desc ${pageLimit(limit)})
		select mine.conversation_id as "chatId", partner_id is null as "isGroup",
			active_at as "activeAt", named, "otherCount", ${MESSAGE_COLUMNS},
			(select count(*)::int from (${unreadMessages(viewer)}) unread) as unread
		from mine left join messages on (messages.conversation_id, seq) = (mine.conversation_id, latest_seq)
			left join profiles on profiles.player_id = sender_id,
			lateral (
				select count(*)::int as "otherCount", coalesce(to_json((array_agg(json_build_object(
					'playerId', other.player_id, 'displayName', other.display_name,
					'avatarKey', other.avatar_key
				) order by other.name_key))[1:${NAMED_MEMBERS}]), '[]') as named
				from (${otherMembers(viewer, sql`mine.conversation_id`)}) other
			) others
		order by active_at desc, mine.conversation_id desc`)
	const { rows, next } = toPage(found, limit, (row) => [row.activeAt, row.chatId])
	return {
		next,
		rows: rows.map((row) => ({
			id: row.chatId,
			type: row.isGroup ? 'group' : 'direct',
			named: row.named.map(toCard),
			otherCount: row.otherCount,
			lastMessage: row.id === null ? null : toMessage(row),
			unread: row.unread,
		})),
	}
}

export async function countUnread(db: Db, viewerId: string): Promise<{ unread: number }> {
	const viewer = sql`${viewerId}`
	return only(
		await db.rows<{ unread: number }>(sql`
			select count(*)::int as unread from (
				select from ${chatsOpenTo(viewer)} mine, lateral (${unreadMessages(viewer)}) found
				limit ${MAX_UNREAD}
			) unread`),
	)
}

export async function loadConversation(db: Db, member: Member): Promise<Conversation> {
	const { playerId, conversationId } = member
	const chat = await requireChat(db, member)
	const members = await db.rows<{ id: string; readSeq: number }>(sql`
		select player_id as id, read_seq as "readSeq"
		from (${otherMembers(sql`${playerId}`, sql`${conversationId}`)}) other`)
	const memberIds = members.map((other) => other.id)
	const players = await loadViewedPlayers(db, playerId, memberIds)
	const others = members.flatMap(({ id: memberId, readSeq }) => {
		const player = players.get(memberId)
		if (!player) return []
		return {
			player: toCard(player),
			readSeq: readSeqFor({ ...player, readSeq }, player.relation),
		}
	})
	return { id: conversationId, ...chat, others }
}
