import { sql } from 'drizzle-orm'
import { type Db, list, only, type Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { loadViewedPlayers } from '#queries/viewed-players'
import { conversationMembers, conversations } from '#schema/chat'
import { chatsOpenTo } from '#visibility/chat'
import { conversationChanged } from './events'

/** One player in one conversation. */
export interface Seat {
	playerId: string
	conversationId: string
}

/** One answer for every cause, so that it never tells of a block. */
export function cannotMessage(): Refusal {
	return new Refusal(404, 'cannot_message', 'Messages cannot be sent to this player or group.')
}

/** Refuses unless the conversation is open to the player, and gives its type. */
export async function requireChat(db: Db, seat: Seat): Promise<'direct' | 'group'> {
	const [row] = await db.rows<{ isGroup: boolean }>(sql`
		select partner_id is null as "isGroup" from ${chatsOpenTo(sql`${seat.playerId}`)} mine
		where conversation_id = ${seat.conversationId}`)
	if (!row) throw notFound('conversation')
	return row.isGroup ? 'group' : 'direct'
}

async function createConversation(
	tx: Tx,
	members: { playerId: string; partnerId?: string }[],
	createdAt: Date,
): Promise<string> {
	const { id } = only(await tx.insert(conversations).values({ createdAt }).returning())
	await tx
		.insert(conversationMembers)
		.values(members.map((member) => ({ ...member, conversationId: id })))
	return id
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
	return existing?.id ?? createConversation(tx, pair, now)
}

/** All the players are locked. */
export async function createGroup(
	tx: Tx,
	makerId: string,
	friendIds: string[],
	now: Date,
): Promise<string> {
	const players = await loadViewedPlayers(tx, makerId, friendIds)
	if (friendIds.some((id) => players.get(id)?.relation !== 'friend')) {
		throw new Refusal(403, 'not_friends', 'Only your friends can be put in a group.')
	}
	const members = [makerId, ...friendIds].map((playerId) => ({ playerId }))
	const conversationId = await createConversation(tx, members, now)
	tx.announce(conversationChanged({ conversationId }))
	return conversationId
}

/** In id order, and before any member goes, so that the last two to leave take turns. */
async function lockConversations(tx: Tx, ids: string[]): Promise<void> {
	await tx.rows(
		sql`select from conversations where id = any(${list(ids)}) order by id for update`,
	)
}

async function unseat(tx: Tx, playerId: string, conversationIds: string[]): Promise<void> {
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

/** For a locked player. */
export async function leaveGroup(tx: Tx, seat: Seat): Promise<void> {
	if ((await requireChat(tx, seat)) === 'direct') {
		throw new Refusal(409, 'not_a_group', 'Only a group can be left.')
	}
	await lockConversations(tx, [seat.conversationId])
	await unseat(tx, seat.playerId, [seat.conversationId])
}

/** For a locked player whose account is being deleted. Their direct chats go whole. */
export async function eraseChats(tx: Tx, playerId: string): Promise<void> {
	const touched = await tx.rows<{ id: string }>(sql`
		select conversation_id as id from conversation_members where player_id = ${playerId}
		union select conversation_id from messages where sender_id = ${playerId}`)
	const ids = touched.map(({ id }) => id)
	await lockConversations(tx, ids)
	await tx.rows(sql`delete from messages where sender_id = ${playerId}`)
	await unseat(tx, playerId, ids)
}
