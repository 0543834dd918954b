import { randomUUID } from 'node:crypto'
import {
	getConversation,
	leaveGroup,
	listConversations,
	listMessages,
	startConversation,
} from '@rhythm/core/contract/chat'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { encodeCursor } from '#platform/cursor'
import { messages } from '#schema/chat'
import { refusalOf, say, startChat, startGroup, talker, textsOf } from '#test/chat'
import { befriend } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()

test('a pair has one direct chat, also when both open it at once', async () => {
	const [ann, bo] = [await server.player(), await server.player()]
	const ids = await Promise.all([
		startChat(ann, bo),
		startChat(bo, ann),
		startChat(ann, bo, bo),
		startChat(ann, ann, bo),
	])
	expect(new Set(ids).size).toBe(1)
	const alone = await ann.send(startConversation, { body: { memberIds: [ann.id] } })
	expect(alone.status).toBe(400)
})

test('a direct chat is listed from its first message, the latest first, page by page', async () => {
	const ann = await talker(server)
	const ids = []
	for (let count = 0; count < 4; count++) ids.push(await startChat(ann, await server.player()))
	expect((await ann.call(listConversations)).rows).toEqual([])

	for (const id of [ids[1], ids[0], ids[2]] as string[]) {
		server.clock.advance(1000)
		await say(ann.socket, id, 'hi')
	}
	const first = await ann.call(listConversations, { query: { limit: 2 } })
	const second = await ann.call(listConversations, { query: { cursor: first.next ?? '' } })
	expect([...first.rows, ...second.rows].map(({ id }) => id)).toEqual([ids[2], ids[0], ids[1]])
	expect(second).toMatchObject({ next: null, rows: [{ type: 'direct', unread: 0 }] })
})

test('a cursor that no list gave is refused', async () => {
	const ann = await server.player()
	const params = { id: await startChat(ann, await server.player()) }
	for (const cursor of [
		'x',
		encodeCursor(2 ** 40),
		encodeCursor(['0000-01-01T00:00:00Z', ann.id]),
	]) {
		expect((await ann.send(listConversations, { query: { cursor } })).status).toBe(400)
		expect((await ann.send(listMessages, { params, query: { cursor } })).status).toBe(400)
	}
})

test('a group takes only friends, and 50 members at most', async () => {
	const ann = await server.player()
	const others = await Promise.all(Array.from({ length: 49 }, () => server.player()))
	const memberIds = others.map(({ id }) => id)
	await befriend(ann, ...others.slice(1))
	const withStranger = await ann.send(startConversation, { body: { memberIds } })
	expect(withStranger).toMatchObject({ status: 403, body: { code: 'not_friends' } })

	await befriend(ann, ...others.slice(0, 1))
	const id = await startChat(ann, ...others)
	const { rows } = await ann.call(listConversations)
	expect(rows).toMatchObject([{ id, type: 'group', otherCount: 49, lastMessage: null }])
	expect(rows[0]?.named).toHaveLength(3)

	const body = { memberIds: [...memberIds, randomUUID()] }
	const tooMany = await ann.send(startConversation, { body })
	expect(tooMany.body.message).toContain('50 members at most')
})

test('one who leaves is shut out, their messages stay, and the last to leave ends the group', async () => {
	const [ann, bo, cy] = [await talker(server), await talker(server), await talker(server)]
	const id = await startGroup(ann, bo, cy)
	await cy.socket.next('conversation.changed')
	await say(bo.socket, id, 'bye')
	await bo.call(leaveGroup, { params: { id } })
	await cy.socket.next('conversation.changed')

	expect(await textsOf(cy, id)).toEqual(['bye', 'Left the group'])
	expect((await cy.call(getConversation, { params: { id } })).others).toHaveLength(1)
	expect((await refusalOf(bo.socket, id, 'back')).code).toBe('cannot_message')
	for (const route of [getConversation, listMessages]) {
		expect((await bo.send(route, { params: { id } })).status).toBe(404)
	}

	await Promise.all([ann, cy].map((member) => member.call(leaveGroup, { params: { id } })))
	expect(await server.platform.db.$count(messages, eq(messages.conversationId, id))).toBe(0)
	const direct = { params: { id: await startChat(ann, bo) } }
	expect((await ann.send(leaveGroup, direct)).body.code).toBe('not_a_group')
})
