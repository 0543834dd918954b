import { randomUUID } from 'node:crypto'
import { listMessages, type Message, startConversation } from '@rhythm/core/contract/chat'
import type { FrameToApp } from '@rhythm/core/contract/frames'
import { befriend } from './friends'
import { TestSocket } from './socket'
import type { Player, World } from './world'

export type Talker = Player & { socket: TestSocket }

export async function talker(world: World, displayName?: string): Promise<Talker> {
	const player = await world.player(displayName ? { displayName } : {})
	return Object.assign(player, { socket: await TestSocket.open(player) })
}

export async function startChat(maker: Player, ...others: Player[]): Promise<string> {
	const memberIds = others.map(({ id }) => id)
	return (await maker.call(startConversation, { body: { memberIds } })).id
}

export async function startGroup(maker: Player, ...others: Player[]): Promise<string> {
	await befriend(maker, ...others)
	return startChat(maker, ...others)
}

/** Sends a message and waits until it is acknowledged. */
export async function say(
	socket: TestSocket,
	conversationId: string,
	text: string,
	clientId: string = randomUUID(),
): Promise<Message> {
	socket.send({ type: 'message.send', clientId, conversationId, text })
	return (await socket.next('message.new', (frame) => frame.clientId === clientId)).message
}

/** Sends a message and waits until it is refused. */
export function refusalOf(
	socket: TestSocket,
	conversationId: string,
	text: string,
): Promise<Extract<FrameToApp, { type: 'error' }>> {
	socket.send({ type: 'message.send', clientId: 'refused', conversationId, text })
	return socket.next('error', ({ clientId }) => clientId === 'refused')
}

/** The whole history, oldest first. */
export async function textsOf(viewer: Player, id: string, limit = 50): Promise<string[]> {
	const texts: string[] = []
	let cursor: string | undefined
	do {
		const page = await viewer.call(listMessages, { params: { id }, query: { cursor, limit } })
		texts.push(...page.rows.map(({ text }) => text))
		cursor = page.next ?? undefined
	} while (cursor)
	return texts.reverse()
}
