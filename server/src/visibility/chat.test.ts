import { randomUUID } from 'node:crypto'
import { deleteMe } from '@rhythm/core/contract/accounts'
import {
	getConversation,
	getUnread,
	leaveGroup,
	listConversations,
	listMessages,
	startConversation,
} from '@rhythm/core/contract/chat'
import { blockPlayer, unblockPlayer } from '@rhythm/core/contract/friends'
import { expect, test } from 'vitest'
import { hideMessage } from '#features/chat/messages'
import { refusalOf, say, startChat, startGroup, type Talker, talker, textsOf } from '#test/chat'
import { changeSettings, takeFrames } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()

async function group() {
	const members = [await talker(server), await talker(server), await talker(server)] as const
	const id = await startGroup(...members)
	for (const { socket } of members) await socket.next('conversation.changed')
	return { id, members }
}

async function chatFramesOf({ socket }: Talker) {
	return (await takeFrames(server, socket)).filter(({ type }) => type.startsWith('message.'))
}

test('a block hides the direct chat from both, with the refusal that a stranger id gets', async () => {
	const [ann, bo] = [await talker(server), await talker(server)]
	const id = await startChat(ann, bo)
	await say(bo.socket, id, 'before')
	await ann.call(blockPlayer, { body: { playerId: bo.id } })

	for (const [viewer, other] of [
		[ann, bo],
		[bo, ann],
	] as const) {
		await viewer.socket.next('conversation.changed')
		expect((await viewer.call(listConversations)).rows).toEqual([])
		expect(await viewer.call(getUnread)).toEqual({ unread: 0 })
		expect((await viewer.send(listMessages, { params: { id } })).status).toBe(404)
		expect(await refusalOf(viewer.socket, id, 'after')).toEqual(
			await refusalOf(viewer.socket, randomUUID(), 'after'),
		)
		expect(await viewer.send(startConversation, { body: { memberIds: [other.id] } })).toEqual(
			await viewer.send(startConversation, { body: { memberIds: [randomUUID()] } }),
		)
	}
	await ann.call(unblockPlayer, { params: { playerId: bo.id } })
	expect(await textsOf(ann, id)).toEqual(['before'])
})

test('in a group, a block hides each from the other in history, previews, counts and frames', async () => {
	const { id, members } = await group()
	const [ann, bo, cy] = members
	await say(ann.socket, id, 'ann')
	await say(bo.socket, id, 'bo, before')
	await cy.call(blockPlayer, { body: { playerId: bo.id } })
	await cy.socket.next('conversation.changed')
	for (const member of members) await chatFramesOf(member)

	const after = await say(bo.socket, id, 'bo, after')
	bo.socket.send({ type: 'message.read', conversationId: id, messageId: after.id })
	await chatFramesOf(bo)
	expect(await chatFramesOf(cy)).toEqual([])
	expect((await cy.call(listConversations)).rows).toMatchObject([
		{ unread: 1, otherCount: 1, lastMessage: { text: 'ann' } },
	])

	await say(cy.socket, id, 'cy')
	expect(await chatFramesOf(bo)).toEqual([])
	expect(await textsOf(cy, id)).toEqual(['ann', 'cy'])
	expect(await textsOf(bo, id)).toEqual(['ann', 'bo, before', 'bo, after'])
	expect(await textsOf(ann, id)).toHaveLength(4)

	await cy.call(unblockPlayer, { params: { playerId: bo.id } })
	expect(await textsOf(cy, id)).toEqual(['ann', 'bo, before', 'cy'])
	expect(await textsOf(bo, id)).toEqual(['ann', 'bo, before', 'bo, after'])
	expect(await cy.call(getUnread)).toEqual({ unread: 2 })
})

test('a hidden message leaves history, the preview and the count, and a resend does not revive it', async () => {
	const { id, members } = await group()
	const [ann, bo] = members
	await say(ann.socket, id, 'fine')
	const rude = await say(ann.socket, id, 'rude', 'refused')
	await server.platform.transact((tx) => hideMessage(tx, rude.id))
	await bo.socket.next('conversation.changed')

	expect((await refusalOf(ann.socket, id, 'rude')).code).toBe('cannot_message')
	expect(await textsOf(ann, id)).toEqual(['fine'])
	expect((await bo.call(listConversations)).rows).toMatchObject([
		{ unread: 1, lastMessage: { text: 'fine' } },
	])
})

test.each([
	{ appearOffline: true },
	{ onlineVisibility: 'nobody' },
	{ profileVisibility: 'nobody' },
] as const)('with %o, reading shows to the reader alone', async (settings) => {
	const [ann, bo] = [await talker(server), await talker(server)]
	await changeSettings(bo, settings)
	const id = await startChat(ann, bo)
	const message = await say(ann.socket, id, 'there?')
	await chatFramesOf(ann)
	const before = await ann.call(getConversation, { params: { id } })

	bo.socket.send({ type: 'message.read', conversationId: id, messageId: message.id })
	await bo.socket.next('message.read')
	expect(await bo.call(getUnread)).toEqual({ unread: 0 })
	expect(await chatFramesOf(ann)).toEqual([])
	expect(await ann.call(getConversation, { params: { id } })).toEqual(before)
})

test("a deleted player's messages and direct chats go, and their groups still open", async () => {
	const { id, members } = await group()
	const [ann, bo, cy] = members
	const [direct, left] = [await startChat(ann, bo), await startChat(ann, bo, cy)]
	for (const chat of [id, direct, left]) {
		await say(bo.socket, chat, 'stays')
		await say(ann.socket, chat, 'goes')
	}
	await ann.call(leaveGroup, { params: { id: left } })
	await ann.call(deleteMe)

	for (const chat of [id, direct]) {
		await bo.socket.next('conversation.changed', (frame) => frame.conversationId === chat)
	}
	const row = { type: 'group', otherCount: 1, unread: 0, lastMessage: { text: 'stays' } }
	expect((await bo.call(listConversations)).rows).toMatchObject([row, row])
	expect(await textsOf(cy, id)).toEqual(['stays'])
})
