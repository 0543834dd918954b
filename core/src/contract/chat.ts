import { z } from 'zod'
import { id, idParams, instant, nothing, pageOf, pageQuery, requiredText } from './fields'
import { playerCard } from './player'
import { route } from './route'

export const MAX_MESSAGE_LENGTH = 1000
/** Its maker included. */
export const MAX_GROUP_MEMBERS = 50
/** In a direct chat, from someone who is not a friend, until the other answers. */
export const MAX_UNANSWERED = 3
/** Counting stops here, so that a chat left unread for a year costs no more than any other. */
export const MAX_UNREAD = 100
/** How many members a row of the list names. */
export const NAMED_MEMBERS = 3

export const MESSAGE_KINDS = ['text', 'left'] as const

export const messageText = requiredText(MAX_MESSAGE_LENGTH)

export const message = z.object({
	id,
	conversationId: id,
	/** Its place in the conversation, the same for everyone. It rises, with gaps. */
	seq: z.int(),
	senderId: id,
	sender: playerCard,
	/** `left` is the line that the server writes when its sender leaves a group. */
	kind: z.enum(MESSAGE_KINDS),
	text: z.string(),
	sentAt: instant,
})
export type Message = z.input<typeof message>

const conversationHead = z.object({ id, type: z.enum(['direct', 'group']) })

const listedConversation = conversationHead.extend({
	/** The first few of the other members, by name. */
	named: z.array(playerCard),
	otherCount: z.int(),
	lastMessage: message.nullable(),
	unread: z.int(),
})
export type ListedConversation = z.input<typeof listedConversation>

const conversation = conversationHead.extend({
	/** The `seq` of the last message that you read, or 0. */
	readSeq: z.int(),
	/** `readSeq` is that of the last message they read: 0 for none, or if their status is hidden. */
	others: z.array(z.object({ player: playerCard, readSeq: z.int() })),
})
export type Conversation = z.input<typeof conversation>

/** Refusals: 404 `cannot_message`; 403 `not_friends`; 409 `conversation_id_taken`. */
export const startConversation = route({
	method: 'POST',
	path: '/conversations',
	summary: 'Open your one direct chat with a player, or make a group of several friends',
	access: ['session'],
	body: z.object({
		memberIds: z
			.array(id)
			.min(1, 'Name at least one other player')
			.max(MAX_GROUP_MEMBERS - 1, `A group has ${MAX_GROUP_MEMBERS} members at most`),
		/** An id that you made for a new group. A repeat with it makes one group. */
		id: id.optional(),
	}),
	answers: { 201: z.object({ id }) },
})

export const listConversations = route({
	method: 'GET',
	path: '/conversations',
	summary: 'Your groups, and your direct chats that have a message, the latest first',
	access: ['session'],
	query: pageQuery,
	answers: { 200: pageOf(listedConversation) },
})

export const getUnread = route({
	method: 'GET',
	path: '/me/unread',
	summary: `How many messages you have not read, counted up to ${MAX_UNREAD}`,
	access: ['session'],
	answers: { 200: z.object({ unread: z.int() }) },
})

export const getConversation = route({
	method: 'GET',
	path: '/conversations/:id',
	summary: 'The other members of a conversation, and how far each has read',
	access: ['session'],
	params: idParams,
	answers: { 200: conversation },
})

export const listMessages = route({
	method: 'GET',
	path: '/conversations/:id/messages',
	summary: 'The messages of a conversation, newest first',
	access: ['session'],
	params: idParams,
	query: pageQuery,
	answers: { 200: pageOf(message) },
})

export const leaveGroup = route({
	method: 'POST',
	path: '/conversations/:id/leave',
	summary: 'Leave a group. The others are told, and your messages stay. A repeat changes nothing',
	access: ['session'],
	params: idParams,
	answers: { 204: nothing },
})
