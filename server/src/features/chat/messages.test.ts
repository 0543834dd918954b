import { randomUUID } from 'node:crypto'
import {
	getConversation,
	getUnread,
	listConversations,
	listMessages,
	type Message,
} from '@rhythm/core/contract/chat'
import { removeFriend } from '@rhythm/core/contract/friends'
import { expect, onTestFinished, test } from 'vitest'
import { refusalOf, say, startChat, startGroup, talker, textsOf } from '#test/chat'
import { befriend, comeOnline, takeFrames } from '#test/friends'
import { TestServer } from '#test/server'
import { TestSocket } from '#test/socket'
import { ON_POSTGRES } from '#test/storage'
import { useServer } from '#test/use-server'
import { storeMessage } from './messages'

const server = await useServer()

async function pair() {
	const [ann, bo] = [await talker(server), await talker(server)]
	return { ann, bo, id: await startChat(ann, bo) }
}

test('a message reaches both sides as the row that history gives, and nobody else', async () => {
	const { ann, bo, id } = await pair()
	const outsider = await talker(server)
	const text = `<b>'; drop table messages; --\n{{name}} 🕺`
	const message = await say(ann.socket, id, `  ${text} `)

	expect(message).toMatchObject({ senderId: ann.id, text })
	expect(await bo.socket.next('message.new')).toEqual({ type: 'message.new', message })
	expect((await bo.call(listMessages, { params: { id } })).rows).toEqual([message])
	expect(await takeFrames(server, outsider.socket)).toEqual([])
	expect((await outsider.send(listMessages, { params: { id } })).status).toBe(404)
	expect((await refusalOf(outsider.socket, id, 'hi')).code).toBe('cannot_message')
})

test('a resend is acknowledged each time, and stored and delivered once', async () => {
	const { ann, bo, id } = await pair()
	const sockets = [ann.socket, ann.socket, await TestSocket.open(ann)]
	const answers = await Promise.all(sockets.map((socket) => say(socket, id, 'once', 'same')))

	expect(new Set(answers.map((message) => message.id)).size).toBe(1)
	expect(await takeFrames(server, bo.socket)).toHaveLength(1)
	await say(bo.socket, id, 'mine', 'same')
	expect(await textsOf(bo, id)).toEqual(['once', 'mine'])
})

test('a message holds 1,000 characters as a person counts them', async () => {
	const { ann, id } = await pair()
	const longest = '👩🏽‍❤️‍💋‍👨🏿'.repeat(1000)
	await say(ann.socket, id, longest)
	for (const text of ['x'.repeat(1001), ' \n ', 'a\0b', '\u200b', '\u3164 \u2800\ufe0f']) {
		expect((await refusalOf(ann.socket, id, text)).code).toBe('invalid_input')
	}
	expect(await textsOf(ann, id)).toEqual([longest])
})

test('messages sent at once have one order for everyone, and paging misses none', async () => {
	const members = [await talker(server), await talker(server), await talker(server)] as const
	const id = await startGroup(...members)
	const sent: Message[] = []
	for (let round = 0; round < 2; round++) {
		const burst = members.flatMap(({ socket }, who) =>
			[0, 1, 2, 3, 4].map((count) => say(socket, id, `${who}-${round}-${count}`)),
		)
		sent.push(...(await Promise.all(burst)))
	}
	const inOrder = sent.toSorted((a, b) => a.seq - b.seq).map(({ text }) => text)
	for (const member of members) expect(await textsOf(member, id, 7)).toEqual(inOrder)
	const ofFirst = (text: string) => text.startsWith('0-')
	expect(inOrder.filter(ofFirst)).toEqual(sent.map(({ text }) => text).filter(ofFirst))
})

test('unread counts stop at 100', async () => {
	const { ann, bo, id } = await pair()
	await befriend(ann, bo)
	await server.platform.transact(async (tx) => {
		for (let count = 0; count <= 100; count++) {
			const draft = { playerId: ann.id, conversationId: id, clientId: `${count}`, text: 'hi' }
			await storeMessage(tx, draft, server.clock)
		}
	})
	expect(await bo.call(getUnread)).toEqual({ unread: 100 })
	expect((await bo.call(listConversations)).rows).toMatchObject([{ unread: 100 }])
})

test('reading lowers the unread count, shows to the sender and never moves back', async () => {
	const { ann, bo, id } = await pair()
	const [first, second] = [await say(ann.socket, id, '1'), await say(ann.socket, id, '2')]
	await say(ann.socket, id, '3')
	expect(await bo.call(getUnread)).toEqual({ unread: 3 })

	bo.socket.send({ type: 'message.read', conversationId: id, messageId: second.id })
	bo.socket.send({ type: 'message.read', conversationId: id, messageId: first.id })
	await takeFrames(server, bo.socket)
	const marks = (await takeFrames(server, ann.socket)).filter(
		({ type }) => type === 'message.read',
	)
	expect(marks).toMatchObject([{ playerId: bo.id, messageId: second.id }])
	expect((await bo.call(listConversations)).rows).toMatchObject([{ unread: 1 }])
	const { others } = await ann.call(getConversation, { params: { id } })
	expect(others).toMatchObject([{ readSeq: second.seq }])

	const elsewhere = await startChat(bo, await server.player())
	bo.socket.send({ type: 'message.read', conversationId: elsewhere, messageId: second.id })
	expect((await bo.socket.next('error')).code).toBe('not_found')
})

if (ON_POSTGRES) {
	test('a message reaches a socket on another process', async () => {
		const other = await TestServer.start({ storage: server.storage })
		onTestFinished(() => other.stop())
		const [ann, bo] = [await talker(server), await other.player()]
		const socket = await comeOnline(bo)
		const message = await say(ann.socket, await startChat(ann, bo), 'across')
		expect((await socket.next('message.new')).message).toEqual(message)
	})
}

test('a stranger gets three messages until the other answers, then the usual refusal', async () => {
	const { ann, bo, id } = await pair()
	for (const text of ['1', '2', '3']) await say(ann.socket, id, text, text)
	expect(await refusalOf(ann.socket, id, '4')).toEqual(
		await refusalOf(ann.socket, randomUUID(), '4'),
	)
	expect((await say(ann.socket, id, '3', '3')).text).toBe('3')

	await say(bo.socket, id, 'Who is this?')
	await say(ann.socket, id, '4')
	expect(await textsOf(bo, id)).toEqual(['1', '2', '3', 'Who is this?', '4'])
})

test('a friend needs no answer, and one who stops being a friend does', async () => {
	const { ann, bo, id } = await pair()
	await befriend(ann, bo)
	for (const text of ['1', '2', '3', '4']) await say(ann.socket, id, text)
	await bo.call(removeFriend, { params: { playerId: ann.id } })
	expect((await refusalOf(ann.socket, id, '5')).code).toBe('cannot_message')
})
