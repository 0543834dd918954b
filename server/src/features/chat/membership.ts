import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import type { Clock } from '#platform/clock'
import { type Db, list, type Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { loadViewedPlayers } from '#queries/viewed-players'
import { conversationMembers, conversations } from '#schema/chat'
import { chatsOpenTo } from '#visibility/chat'
import { appendMessage } from './append-message'
import { conversationChanged } from './events'

/** One player in one conversation. */
export interface Member {
	playerId: string
	conversationId: string
}

/** One answer for every cause, so that it never tells of a block. */
export function cannotMessage(): Refusal {
	return new Refusal(404, 'cannot_message', 'Messages cannot be sent to this player or group.')
}

interface OpenChat {
	type: 'direct' | 'group'
	readSeq: number
}

async function findChat(db: Db, member: Member): Promise<OpenChat | undefined> {
	const [chat] = await db.rows<OpenChat>(sql`
		select case when partner_id is null then 'group' else 'direct' end as type,
			read_seq as "readSeq"
		from ${chatsOpenTo(sql`${member.playerId}`)} mine
		where conversation_id = ${member.conversationId}`)
	return chat
}

/** Refuses unless the conversation is open to the player. */
export async function requireChat(db: Db, member: Member): Promise<OpenChat> {
	const chat = await findChat(db, member)
	if (!chat) throw notFound('conversation')
	return chat
}

async function createConversation(
	tx: Tx,
	conversation: { id?: string; createdAt: Date },
	members: { playerId: string; partnerId?: string }[],
): Promise<string> {
	const [created] = await tx
		.insert(conversations)
		.values(conversation)
		.onConflictDoNothing()
		.returning()
	if (!created) {
		const message = 'Another conversation has this id. Make a new one.'
		throw new Refusal(409, 'conversation_id_taken', message, 'id')
	}
	await tx
		.insert(conversationMembers)
		.values(members.map((member) => ({ ...member, conversationId: created.id })))
	return created.id
}

/** Both players are locked, so two who open it at once get the same one. The partner is not told. */
export async function openDirectChat(
	tx: Tx,
	playerId: string,
	partnerId: string,
	now: Date,
): Promise<string> {
	const partner = (await loadViewedPlayers(tx, playerId, [partnerId])).get(partnerId)
	if (!partner || partner.relation === 'blocked') throw cannotMessage()
	const [existing] = await tx.rows<{ id: string }>(sql`
		select conversation_id as id from conversation_members
		where player_id = ${playerId} and partner_id = ${partnerId}`)
	const pair = [
		{ playerId, partnerId },
		{ playerId: partnerId, partnerId: playerId },
	]
	return existing?.id ?? createConversation(tx, { createdAt: now }, pair)
}

/** All the players are locked. A repeat with the same id gives the group that was made before. */
export async function createGroup(
	tx: Tx,
	{ id, makerId, friendIds }: { id?: string; makerId: string; friendIds: string[] },
	now: Date,
): Promise<string> {
	const made = id && (await findChat(tx, { playerId: makerId, conversationId: id }))
	if (made && made.type === 'group') return id
	const players = await loadViewedPlayers(tx, makerId, friendIds)
	if (friendIds.some((friendId) => players.get(friendId)?.relation !== 'friend')) {
		throw new Refusal(403, 'not_friends', 'Only your friends can be put in a group.')
	}
	const members = [makerId, ...friendIds].map((playerId) => ({ playerId }))
	const conversationId = await createConversation(tx, { id, createdAt: now }, members)
	tx.announce(conversationChanged({ conversationId }))
	return conversationId
}

/** In id order, and before any member goes, so that the last two to leave take turns. */
async function lockConversations(tx: Tx, ids: string[]): Promise<void> {
	await tx.rows(
		sql`select from conversations where id = any(${list(ids)}) order by id for update`,
	)
}

async function removeMember(tx: Tx, playerId: string, conversationIds: string[]): Promise<void> {
	const ids = list(conversationIds)
	const gone = await tx.rows<{ conversationId: string; viewerId: string }>(sql`
		delete from conversation_members
		where conversation_id = any(${ids}) and ${playerId} in (player_id, partner_id)
		returning conversation_id as "conversationId", player_id as "viewerId"`)
	await tx.rows(sql`
		delete from conversations where id = any(${ids})
		and not exists (select from conversation_members where conversation_id = conversations.id)`)
	for (const change of gone) tx.announce(conversationChanged(change))
	for (const conversationId of conversationIds) {
		tx.announce(conversationChanged({ conversationId }))
	}
}

/** For a locked player. One who is not a member has nothing to leave, so a repeat succeeds. */
export async function leaveGroup(tx: Tx, member: Member, clock: Clock): Promise<void> {
	const { playerId, conversationId } = member
	const chat = await findChat(tx, member)
	if (!chat) return
	if (chat.type === 'direct') throw new Refusal(409, 'not_a_group', 'Only a group can be left.')
	await lockConversations(tx, [conversationId])
	const line = { kind: 'left', text: 'Left the group', clientId: randomUUID() } as const
	await appendMessage(tx, { ...line, conversationId, senderId: playerId }, clock)
	await removeMember(tx, playerId, [conversationId])
}

/** For a locked player whose account is being deleted. Their direct chats go whole. */
export async function eraseChats(tx: Tx, playerId: string): Promise<void> {
	const touched = await tx.rows<{ id: string }>(sql`
		select conversation_id as id from conversation_members where player_id = ${playerId}
		union select conversation_id from messages where sender_id = ${playerId}`)
	const ids = touched.map(({ id }) => id)
	await lockConversations(tx, ids)
	await tx.rows(sql`delete from messages where sender_id = ${playerId}`)
	await removeMember(tx, playerId, ids)
}
