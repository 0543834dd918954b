import { z } from 'zod'
import { message, messageText } from './chat'
import { id } from './fields'

const readMark = z.object({ type: z.literal('message.read'), conversationId: id, messageId: id })

export const chatFramesToServer = [
	/** Answered by a `message.new` or an `error` with this `clientId`. A repeat is stored once. */
	z.object({
		type: z.literal('message.send'),
		clientId: z.string().regex(/^[ -~]{1,100}$/, 'Expected 1 to 100 ASCII characters'),
		conversationId: id,
		text: messageText,
	}),
	/** Marks this message and all before it as read. */
	readMark,
] as const

export const chatFramesToApp = [
	/** Only the sender gets `clientId`. */
	z.object({ type: z.literal('message.new'), message, clientId: z.string().optional() }),
	/** To the reader's own sockets, and to the members who may see the reader's status. */
	readMark.extend({ playerId: id, seq: z.int() }),
	/** It began or ended for you, its members changed, or messages left it: fetch it again. */
	z.object({ type: z.literal('conversation.changed'), conversationId: id }),
] as const
